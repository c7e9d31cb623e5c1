import { getFirestore } from 'firebase-admin/firestore';
import { PROJECT_ID } from '../../dev/addresses';
import { connectAdmin } from '../../dev/functions/in-process';
import { collection, list } from '../../functions/src/common/store';
import { chooseOwnDatabase } from '../support/database';
import { missingIndexes } from '../support/indexes';

test('the index check notices a query that has no index', async () => {
  connectAdmin();
  chooseOwnDatabase('indexes');
  await list(
    collection('seats').where('branchId', '==', 'here').orderBy('label'),
  );
  expect(await missingIndexes(`${PROJECT_ID}-indexes`)).toEqual([
    'seats: branchId ASCENDING, label ASCENDING',
  ]);
  await getFirestore().terminate();
});
