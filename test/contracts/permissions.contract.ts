import { assertEqual } from './assertions';
import { defineContract } from './contract';

export default defineContract('Permissions', ['permissions'], {
  async 'reports each permission that the tester grants'({ permissions }, context) {
    await context.promptTester('Allow whatever the phone asks next.');
    for (const permission of ['camera', 'microphone', 'notifications'] as const) {
      assertEqual(await permissions.request(permission), 'granted');
      assertEqual(await permissions.status(permission), 'granted');
    }
  },

  async 'opens the settings page that grants exact alarms'({ permissions }, context) {
    if ((await permissions.status('exactAlarms')) !== 'granted') {
      await context.promptTester('Allow alarms in the settings that open next, and come back.');
      await permissions.openSettings('exactAlarms');
      await context.promptTester('Continue once alarms are allowed.');
    }
    assertEqual(await permissions.request('exactAlarms'), 'granted');
  },
});
