import { VERSION_1_STYLES } from '@test/storage/version1Styles';
import { loadAllStyles, openStores, openStoresWith } from '@test/stores';

describe('the settings store', () => {
  it('starts in millimeters', async () => {
    const { settingsStore } = await openStoresWith();
    expect(settingsStore.getState().unit).toBe('mm');
  });

  it('has the saved unit at the next launch', async () => {
    const { settingsStore, repositories } = await openStoresWith();
    settingsStore.getState().saveUnit('in');
    expect((await openStores(repositories)).settingsStore.getState().unit).toBe('in');
  });

  it('changes no stored style with the unit', async () => {
    const { settingsStore, repositories } = await openStoresWith(...VERSION_1_STYLES);
    settingsStore.getState().saveUnit('in');
    expect(loadAllStyles(repositories)).toEqual(VERSION_1_STYLES);
  });
});
