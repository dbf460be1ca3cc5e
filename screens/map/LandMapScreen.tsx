import {useFocusEffect} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {MapSky} from '../../components/art/MapSky';
import {useLayout} from '../../components/layout/LayoutContext';
import {ScreenContent} from '../../components/ScreenContent';
import {getLand, LANDS} from '../../content';
import type {Land} from '../../domain/course';
import {getItemAt} from '../../domain/getItemAt';
import type {Profile} from '../../domain/profile';
import {
  getLandAccess,
  isLandComplete,
  type AccessContext,
} from '../../domain/progress/access';
import {useAppStore} from '../../store/AppStoreContext';
import {selectActiveProfile} from '../../store/selectors';
import {AskGrownUpSheet} from '../AskGrownUpSheet';
import {WithGoalCelebration} from '../goal/WithGoalCelebration';
import {useAccessContext} from '../hooks/useAccessContext';
import {useNarrator} from '../hooks/useNarrator';
import {useSpokenPrompt} from '../hooks/useSpokenPrompt';
import {DoubleTapGuard} from '../navigation/DoubleTapGuard';
import type {AppNavigation, ScreenProps} from '../navigation/routes';
import {GuideMarker} from './GuideMarker';
import {LandIsland, type LandStatus} from './LandIsland';
import {calculateMapLayout} from './mapLayout';
import {MapPath} from './MapPath';
import {MapTopBar} from './MapTopBar';

function getLandStatus(land: Land, context: AccessContext): LandStatus {
  const access = getLandAccess(land, context);
  if (access !== 'open') {
    return access;
  }
  return isLandComplete(land.id, context.lessons) ? 'complete' : 'current';
}

function LandMap({
  profile,
  navigation,
}: {
  profile: Profile;
  navigation: Pick<AppNavigation, 'navigate'>;
}) {
  const layout = useLayout();
  const mapLayout = useMemo(() => calculateMapLayout(layout), [layout]);
  const context = useAccessContext();
  const narrator = useNarrator();
  const [paidLand, setPaidLand] = useState<Land | null>(null);

  const statuses = LANDS.map(land => getLandStatus(land, context));
  const currentLand = LANDS[statuses.indexOf('current')];
  const guideLand =
    currentLand ?? getLand(statuses.lastIndexOf('complete') + 1);
  const speakPrompt = useSpokenPrompt([currentLand ? 'mapPlay' : 'mapExplore']);

  function openLand(land: Land) {
    const access = getLandAccess(land, context);
    if (access === 'open') {
      navigation.navigate('StageList', {landId: land.id});
    } else if (access === 'paidLocked') {
      setPaidLand(land);
    } else {
      narrator.speak(['landLocked']);
    }
  }

  return (
    <>
      <ScreenContent isCovered={paidLand !== null}>
        <MapSky />
        <MapPath
          mapLayout={mapLayout}
          completedLandCount={
            statuses.filter(status => status === 'complete').length
          }
        />
        {LANDS.map((land, index) => (
          <LandIsland
            key={land.id}
            land={land}
            status={getItemAt(statuses, index)}
            anchor={getItemAt(mapLayout.anchors, index)}
            islandWidth={mapLayout.islandWidth}
            onPress={() => openLand(land)}
          />
        ))}
        <GuideMarker
          land={guideLand}
          anchor={getItemAt(mapLayout.anchors, guideLand.id - 1)}
          islandWidth={mapLayout.islandWidth}
          onHearAgain={speakPrompt}
          onPlay={currentLand && (() => openLand(currentLand))}
        />
        <MapTopBar profile={profile} suggestsSongs={!currentLand} />
      </ScreenContent>
      {!paidLand && <DoubleTapGuard isOverlay />}
      {paidLand && (
        <AskGrownUpSheet
          characterKey={paidLand.characterKey}
          onClose={() => setPaidLand(null)}
        />
      )}
    </>
  );
}

export function LandMapScreen({navigation}: ScreenProps<'LandMap'>) {
  const profile = useAppStore(selectActiveProfile);
  useFocusEffect(useAppStore(state => state.refreshToday));

  // A parent can delete the active profile while this screen waits under the parent area.
  if (!profile) {
    return null;
  }
  return (
    <WithGoalCelebration>
      <LandMap profile={profile} navigation={navigation} />
    </WithGoalCelebration>
  );
}
