import { defineFunctions } from '../../functions/src/define-functions';
import { standInProviders } from './providers';

module.exports = defineFunctions(standInProviders());
