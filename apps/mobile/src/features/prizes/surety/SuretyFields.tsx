import { isAssetSurety, MAXIMUM_SURETY_DESCRIPTION_LENGTH, SURETY_TYPES } from '@chit/domain';
import Gem from 'lucide-react-native/icons/gem';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField, SelectField, TextField } from '../../../ui';
import type { Prize } from '../queries';
import { DocumentFields } from './DocumentFields';
import { GuarantorFields } from './GuarantorFields';
import type { SuretyControl } from './use-surety-form';

const ICONS_BY_TYPE = {
  Guarantors: Users,
  Deposit: Landmark,
  Gold: Gem,
  Property: House,
  Pledge: Ticket,
};

interface SuretyFieldsProps extends Pick<Prize, 'pledgeableTickets'> {
  control: SuretyControl;
}

export function SuretyFields({ control, pledgeableTickets }: SuretyFieldsProps) {
  const { t } = useTranslation();
  const type = useWatch({ control, name: 'type' });

  const typeOptions = SURETY_TYPES.map((value) => {
    const disabled = value === 'Pledge' && pledgeableTickets.length === 0;
    const description = t(disabled ? 'prizes.surety.noTicket' : `prizes.surety.about.${value}`);
    return {
      value,
      label: t(`ui.suretyType.${value}`),
      description,
      icon: ICONS_BY_TYPE[value],
      disabled,
    };
  });
  const typeField = {
    control,
    name: 'type',
    label: t('prizes.surety.type'),
    options: typeOptions,
  } as const;
  const ticketOptions = pledgeableTickets.map((ticket) => ({
    value: ticket.membershipId,
    label: t('chits.groupTicket', ticket),
    description: t('prizes.surety.ticketValue', ticket),
  }));

  return (
    <>
      {/* The list collapses after a choice, so that the fields under it are on screen. */}
      {type === '' ? <ChoiceField {...typeField} layout="rows" /> : <SelectField {...typeField} />}
      {type === 'Guarantors' && <GuarantorFields control={control} />}
      {isAssetSurety(type) && (
        <TextField
          control={control}
          name="description"
          label={t('prizes.surety.description')}
          hint={t(`prizes.surety.descriptionHints.${type}`)}
          multiline
          maxLength={MAXIMUM_SURETY_DESCRIPTION_LENGTH}
        />
      )}
      {type === 'Pledge' && (
        <ChoiceField
          control={control}
          name="pledgedMembershipId"
          layout="rows"
          label={t('prizes.surety.ticket')}
          hint={t('prizes.surety.pledgeEffect')}
          options={ticketOptions}
        />
      )}
      {type !== '' && type !== 'Pledge' && (
        <DocumentFields control={control} hint={t(`prizes.surety.documentHints.${type}`)} />
      )}
    </>
  );
}
