import { createFunctions } from '../../functions/src/create-functions';
import { fakeMailSender, fakePushSender } from './fake-senders';

module.exports = createFunctions({
  pushSender: fakePushSender,
  mailSender: fakeMailSender,
  getSignInCodeKey: () => 'emulator-sign-in-code-key',
});
