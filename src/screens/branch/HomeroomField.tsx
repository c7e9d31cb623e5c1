import { SelectField, type FieldProps } from '../../components';
import { useBranch } from '../../hooks';
import { useWords } from '../../i18n';

export function HomeroomField(field: Omit<FieldProps<string>, 'label'>) {
  const { t } = useWords();
  const teachers = useBranch().teachers.map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  return (
    <SelectField
      {...field}
      label={t('members.homeroom')}
      options={[{ value: '', label: t('common.none') }, ...teachers]}
    />
  );
}
