import { SelectField, TextField, type FieldProps } from '../../components';
import { useBranch } from '../../hooks';
import { useWords } from '../../i18n';

interface StudentFieldsProps {
  field(
    name: 'name' | 'badge' | 'seat' | 'homeroomTeacherId',
  ): Omit<FieldProps<string>, 'label'>;
  badgeHint: string;
}

export function StudentFields({ field, badgeHint }: StudentFieldsProps) {
  const { t } = useWords();
  const teachers = useBranch().teachers.map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  return (
    <>
      <TextField {...field('name')} kind="name" label={t('members.name')} />
      <TextField
        {...field('badge')}
        kind="verbatim"
        icon="id-card"
        label={t('members.badge')}
        hint={badgeHint}
      />
      <TextField
        {...field('seat')}
        kind="label"
        icon="armchair"
        label={t('members.seatOptional')}
      />
      <SelectField
        {...field('homeroomTeacherId')}
        label={t('members.homeroom')}
        options={[{ value: '', label: t('common.none') }, ...teachers]}
      />
    </>
  );
}
