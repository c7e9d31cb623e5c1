import { TextField, type FieldProps } from '../../components';
import { useWords } from '../../i18n';

interface ContactFieldsProps {
  field(name: 'email' | 'phone'): Omit<FieldProps<string>, 'label'>;
  hint: string;
}

export function ContactFields({ field, hint }: ContactFieldsProps) {
  const { t } = useWords();
  return (
    <>
      <TextField
        {...field('email')}
        kind="email"
        label={t('members.emailOptional')}
      />
      <TextField
        {...field('phone')}
        kind="phone"
        label={t('members.phoneOptional')}
        hint={hint}
      />
    </>
  );
}
