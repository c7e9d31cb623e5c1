import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import type { Student } from '../../../domain/branch/model';
import {
  FieldNote,
  Loaded,
  NoMatch,
  PersonRow,
  SearchField,
  Stack,
} from '../../components';
import { useRoster } from '../../hooks';
import { useWords } from '../../i18n';
import { dotted, matchesSearch } from '../../utils';

const SHOWN = 20;

/** Finds one of the branch's students by name or seat, inside a sheet. */
export function StudentPicker({ onPick }: { onPick(student: Student): void }) {
  const { t } = useWords();
  const [search, setSearch] = useState('');
  return (
    <>
      <SearchField
        label={t('roster.search')}
        value={search}
        onChange={setSearch}
      />
      <Loaded source={useRoster()}>
        {roster => {
          const found = sortBy(
            roster.filter(({ name, seat }) =>
              matchesSearch(search, name, seat),
            ),
            [({ seat }) => seat !== null],
          );
          return found.length === 0 ? (
            <NoMatch />
          ) : (
            <Stack>
              {found.slice(0, SHOWN).map(student => (
                <PersonRow
                  key={student.id}
                  name={student.name}
                  detail={dotted(
                    student.seat ?? t('seats.none'),
                    student.badge,
                  )}
                  onPress={() => onPick(student)}
                />
              ))}
              {found.length > SHOWN && (
                <FieldNote hint={t('members.searchForMore')} />
              )}
            </Stack>
          );
        }}
      </Loaded>
    </>
  );
}
