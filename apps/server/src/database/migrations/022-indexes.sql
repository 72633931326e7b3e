-- The operator's home counts one branch's rows.
create index stored_unpaid_prizes_branch on stored_unpaid_prizes (branch_id);

-- Deleting a file checks each table that can refer to it. These are the ones that grow with the groups.
create index agreements_file on agreements (file_id);
create index certificates_file on certificates (file_id);
create index surety_documents_file on surety_documents (file_id);
