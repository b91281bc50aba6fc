import * as Passkeys from 'react-native-passkeys';

import { createNativePasskeyService } from './passkey_service';

jest.mock('react-native-passkeys', () => ({ get: jest.fn() }));

const options = { challenge: 'abc', rpId: 'example.com', userVerification: 'required' } as const;

it.each([
  ['ERR_USER_CANCELLED', 'The operation couldn’t be completed.', 'cancelled'],
  ['Passkey Get', 'UserCancelled', 'cancelled'],
  ['Passkey Get', 'NoCredentials', 'noPasskey'],
  ['Passkey Create', 'DomError: InvalidStateError - excluded', 'alreadyRegistered'],
  ['ERR_BIOMETRIC', 'Biometrics must be enabled', 'biometricsRequired'],
  ['Passkey Get', 'NotConfigured', 'unknown'],
])('maps the native error %s (%s) to %s', async (code, message, failure) => {
  jest.mocked(Passkeys.get).mockRejectedValue(Object.assign(new Error(message), { code }));

  await expect(createNativePasskeyService().getAssertion(options)).rejects.toMatchObject({
    failure,
  });
});
