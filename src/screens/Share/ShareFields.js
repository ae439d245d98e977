import { useController } from 'react-hook-form';
import { RecipientsRow } from '../../components/mail/RecipientsRow.js';
import { AudienceFields } from '../../components/sharing/AudienceFields.js';
import { HideLocationField, LocationField } from '../../components/sharing/LocationFields.js';
import { NetworkFields } from '../../components/sharing/NetworkFields.js';

/** Every share option of a new post except its caption. */
export function ShareFields({ form }) {
  const { control } = form;
  const { value, onChange } = useController({ control, name: 'emailRecipients' }).field;
  return (
    <>
      <AudienceFields form={form}>
        <LocationField control={control} />
        <HideLocationField control={control} />
      </AudienceFields>
      <NetworkFields control={control}>
        <RecipientsRow value={value} onChange={onChange} />
      </NetworkFields>
    </>
  );
}
