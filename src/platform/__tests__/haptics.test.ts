import { impactAsync } from 'expo-haptics';

import { haptics } from '../haptics';

jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(),
  ImpactFeedbackStyle: { Light: 'light' },
}));

describe('playLightImpact', () => {
  it('plays the light impact', () => {
    jest.mocked(impactAsync).mockResolvedValue();
    haptics.playLightImpact();
    expect(impactAsync).toHaveBeenCalledWith('light');
  });

  it('only logs a failure', async () => {
    const error = new Error('The device has no vibrator');
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
    jest.mocked(impactAsync).mockRejectedValue(error);
    haptics.playLightImpact();
    await new Promise(setImmediate);
    expect(warnSpy).toHaveBeenCalledWith(error);
  });
});
