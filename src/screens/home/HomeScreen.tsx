import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { InlineNote } from '@/components/InlineNote';
import { SkyScreen } from '@/components/sky/SkyScreen';
import { spacing } from '@/constants/theme';
import { findNextRun } from '@/domain/plannedRun';

import { BannerList } from './BannerList';
import { Hero } from './Hero';
import { HomeHeader } from './HomeHeader';
import { HomeRow } from './HomeRow';
import { MainAction } from './MainAction';
import { TimelineStrip } from './TimelineStrip';
import { getHeroContent } from './heroContent';
import { getHomeBanners } from './homeBanners';
import { getHomeRows } from './homeRows';
import { getReadinessText, needsLightSelection } from './readiness';
import { findPrimaryRun, getServiceState, getSkyState } from './serviceState';
import { useHomeInput } from './useHomeInput';

export function HomeScreen(): ReactNode {
  const input = useHomeInput();
  const timelineRun = findPrimaryRun(input) ?? findNextRun(input.upcomingRuns);
  const readinessText = getReadinessText(input);

  const skyContent = (
    <>
      <HomeHeader serviceState={getServiceState(input)} />
      <Hero content={getHeroContent(input)} />
    </>
  );

  return (
    <SkyScreen
      state={getSkyState(input)}
      skyContent={skyContent}
      footer={<MainAction openRuns={input.openRuns} canTest={!needsLightSelection(input)} />}
      insetBottom={false}
    >
      <BannerList banners={getHomeBanners(input)} />
      {timelineRun && <TimelineStrip run={timelineRun} now={input.now} />}
      {getHomeRows(input).map(({ key, ...row }) => (
        <HomeRow key={key} {...row} />
      ))}
      {readinessText !== null && (
        <InlineNote icon="checkmark-circle" iconColor="success" style={styles.readiness}>
          {readinessText}
        </InlineNote>
      )}
      <HomeRow
        icon="list-outline"
        iconColor="textSecondary"
        title="Past sunrises"
        subtitle="Why a light did or didn't come on"
        action={{ type: 'openScreen', screen: 'History' }}
      />
    </SkyScreen>
  );
}

const styles = StyleSheet.create({
  readiness: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
