import { sql, type RawBuilder } from 'kysely';

interface Invariant {
  description: string;
  /** Selects one column: the id of each row that breaks the invariant. */
  violationQuery: RawBuilder<unknown>;
}

const SUMMARY_VIEWS = [
  'arrears',
  'collections',
  'unconfirmed_payments',
  'unpaid_prizes',
  'unpaid_refunds',
  'running_groups',
];

function buildSummaryInvariant(viewName: string): Invariant {
  const tableName = `stored_${viewName}`;
  return {
    description: `each group's rows in ${tableName} equal those in the view ${viewName}`,
    violationQuery: sql`
      with expected as (table ${sql.table(viewName)}), stored as (table ${sql.table(tableName)})
      select group_id from (table expected except all table stored) as missing_rows
      union select group_id from (table stored except all table expected) as extra_rows`,
  };
}

export const INVARIANTS: Invariant[] = [
  {
    description: 'each transaction sums to zero',
    violationQuery: sql`
      select transaction_id from ledger_entries
      group by transaction_id having sum(amount_paise) <> 0`,
  },
  {
    description: 'each running balance equals the sum of the entries up to it',
    violationQuery: sql`
      select id from (
        select id, balance_paise,
          sum(amount_paise) over (partition by owner_id, account_type order by id) as expected_paise
        from ledger_entries
      ) as entries
      where balance_paise <> expected_paise`,
  },
  {
    description: "each account's balance equals the sum of its entries",
    violationQuery: sql`
      with posted as (
        select owner_id, account_type, sum(amount_paise) as amount_paise
        from ledger_entries group by owner_id, account_type
      )
      select owner_id from ledger_accounts left join posted using (owner_id, account_type)
      where balance_paise <> coalesce(amount_paise, 0)`,
  },
  {
    description: 'each payment, settlement, payout, removal and refund is posted once, in full',
    violationQuery: sql`
      with expected (source_id, original_count, cash_paise) as (
        select id, 1, case when state = 'Confirmed' then -amount_paise else 0 end
          from payments where confirmed_at is not null
        union all select id, 1, 0 from settlements
        union all select id, 1, payout_paise from payouts
        union all select id, 1, 0 from memberships where removed_at is not null
        union all select id, 1, amount_paise from refunds
      ),
      cash as (
        select transaction_id as id, sum(amount_paise)::int8 as amount_paise
        from ledger_entries where account_type = 'Cash' group by transaction_id
      ),
      posted as (
        select source_id,
          count(*) filter (where corrected_transaction_id is null) as original_count,
          coalesce(sum(amount_paise), 0) as cash_paise
        from ledger_transactions left join cash using (id)
        group by source_id
      )
      select source_id from expected full join posted using (source_id)
      where (expected.original_count, expected.cash_paise)
        is distinct from (posted.original_count, posted.cash_paise)`,
  },
  {
    description: "each group's settled months have one winning ticket each, all different",
    violationQuery: sql`
      select groups.id from groups
      left join settlements on settlements.group_id = groups.id
      left join memberships on memberships.id = winner_membership_id
      group by groups.id having count(distinct ticket_number) <> settled_month_count`,
  },
  {
    description: "each membership's instalments account for its payments and dividends",
    violationQuery: sql`
      with posted as (
        select owner_id as id,
          sum(amount_paise) filter (where type in ('Instalment', 'Refund')) as paid_paise,
          sum(amount_paise) filter (where type = 'Dividend') as dividend_paise
        from ledger_entries where account_type = 'Membership' group by owner_id
      ),
      allocated as (
        select membership_id as id, sum(paid_paise) as paid_paise,
          sum(dividend_paise) as dividend_paise
        from instalments group by membership_id
      )
      select id from memberships left join posted using (id) left join allocated using (id)
      where removed_at is null
        and (coalesce(posted.paid_paise, 0), coalesce(posted.dividend_paise, 0))
          is distinct from (allocated.paid_paise + excess_paise, allocated.dividend_paise)`,
  },
  {
    description: 'each membership of a Closed group has a balance of zero',
    violationQuery: sql`
      select memberships.id from memberships
      join groups on groups.id = memberships.group_id
      join ledger_accounts on owner_id = memberships.id
      where groups.status = 'Closed' and balance_paise <> 0`,
  },
  ...SUMMARY_VIEWS.map(buildSummaryInvariant),
];
