import { defineString } from 'firebase-functions/params';
import { defineFunctions } from './define-functions';

const webApiKey = defineString('WEB_API_KEY', {
  description: "The Firebase project's Web API key, used to check passwords",
});

// Vendors' adapters are handed in here; docs/releasing.md says how.
module.exports = defineFunctions({
  identity: {
    origin: 'https://identitytoolkit.googleapis.com',
    apiKey: () => webApiKey.value(),
  },
});
