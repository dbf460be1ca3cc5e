import {scene} from '../scene';

scene('first run', async ({app, capture}) => {
  const {t, page} = app;
  await app.launch({family: 'empty'});
  await capture('picker-first-run');
  await app.tap(t('picker.addChild'));
  await capture('gate');
  await app.passGate();
  await capture('profile-new');
  await page.getByLabel(t('profiles.birthYear')).fill('1850');
  await app.tap(t('profiles.save'));
  await capture('profile-errors');
  await app.tap(t('common.back'));
  await capture('profile-discard');
});

scene('blocked gate', async ({app, capture}) => {
  const gate = {wrongAnswerCount: 0, blockedAt: Date.now()};
  await app.launch({
    family: 'empty',
    storedEntries: {'family/gate': JSON.stringify(gate)},
  });
  await app.tap(app.t('picker.addChild'));
  await capture('gate-blocked');
});

scene('family with a plan', async ({app, capture}) => {
  const {t} = app;
  await app.launch({family: 'family', plan: 'yearly'});
  await capture('picker');
  await app.tap('Mai');
  await capture('map');
  await app.tap(t('map.playLand', {title: t('titles.land2')}));
  await capture('stage-list');
});

scene('new child without a plan', async ({app, capture}) => {
  const {t} = app;
  await app.launchAsChild();
  await capture('map-new-child');
  await app.tap(t('map.land.paidLocked', {title: t('titles.land2')}));
  await capture('map-ask-grown-up');
  await app.tap(t('common.okay'));
  await app.tap(t('map.playLand', {title: t('titles.land1')}));
  await capture('stage-list-new-child');
});

scene('free land finished', async ({app, capture}) => {
  await app.launchAsChild({family: [{name: 'Mai', passedLessonCount: 30}]});
  await capture('map-free-land-complete');
});

for (const landId of [3, 4, 5, 6, 7]) {
  scene(`land ${landId}`, async ({app, capture}) => {
    await app.launchAsChild({
      family: [{name: 'Mai', passedLessonCount: landId * 30 - 6}],
      plan: 'lifetime',
    });
    await capture(`map-land-${landId}`);
    await app.tap(
      app.t('map.playLand', {title: app.t(`titles.land${landId}`)}),
    );
    await capture(`stage-list-land-${landId}`);
  });
}

scene('four long names', async ({app, capture}) => {
  const {t} = app;
  const name = 'Nguyễn Hoàng Bảo Anh';
  await app.launch({family: 'longNames'});
  await capture('picker-long-names');
  await app.tap(name);
  await app.openParentArea();
  await app.tap(new RegExp(`^${t('profiles.title')}`));
  await capture('profiles');
  await app.tap(t('profiles.edit', {name}));
  await capture('profile-edit');
  await app.tap(t('profiles.delete'));
  await capture('profile-delete');
});

scene('data from a newer version', async ({app, capture}) => {
  await app.launch({family: 'empty', storedEntries: {schemaVersion: '999'}});
  await capture('fault-newer-data');
});

scene('full disk', async ({app, capture}) => {
  await app.launchAsChild();
  await app.page.evaluate(() => {
    const {billing, keyValueStore} = window.previewServices;
    keyValueStore.setString = () => {
      throw new Error('The disk is full');
    };
    billing.setOwnedProduct('none');
  });
  await capture('fault-unsaved');
});

scene('render error', async ({app, capture}) => {
  await app.launchAsChild();
  await app.page.evaluate(() => {
    window.previewServices.random = () => {
      throw new Error('The random source failed');
    };
  });
  await app.tap(app.t('map.parents'));
  await capture('fault-render-error');
});
