import { originOf } from '../../dev/addresses';
import { refuseUnless } from '../../domain/common/refusal';
import declared from '../../firestore.indexes.json';

/** Fields that are never ordered or ranged. A query that ends on one has only equalities, and needs no index of its own. */
const ONLY_MATCHED =
  /Ids?$|^(status|active|usedBy|manager|badge|heldDates|role)$/;

const shapeOf = (name, fields) =>
  `${name}: ${fields.map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`).join(', ')}`;

/** The indexes that the queries run so far would need in production, and firestore.indexes.json lacks. */
export async function missingIndexes(projectId) {
  const response = await fetch(
    `${originOf('firestore')}/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  refuseUnless(response.ok, 'offline');
  const known = declared.indexes.map(({ collectionGroup, fields }) =>
    shapeOf(collectionGroup, fields),
  );
  return ((await response.json()).reports ?? []).flatMap(({ index }) => {
    const name = index.name.split('/')[5];
    const fields = index.fields.filter(
      ({ fieldPath }) => fieldPath !== '__name__',
    );
    const served =
      fields.length > 1 && !ONLY_MATCHED.test(fields.at(-1).fieldPath)
        ? known.includes(shapeOf(name, fields))
        : !declared.fieldOverrides.some(
            exempt =>
              exempt.collectionGroup === name &&
              fields.some(
                ({ fieldPath }) => fieldPath.split('.')[0] === exempt.fieldPath,
              ),
          );
    return served ? [] : shapeOf(name, fields);
  });
}
