import type { ReactNode } from 'react';

import { SkyScreen } from '@/components/sky/SkyScreen';
import { findNextRun } from '@/domain/plannedRun';

import { BannerList } from './BannerList';
import { Hero } from './Hero';
import { HomeHeader } from './HomeHeader';
import { HomeRow } from './HomeRow';
import { MainAction } from './MainAction';
import { SummaryLine } from './SummaryLine';
import { TimelineStrip } from './TimelineStrip';
import { getHeroContent } from './content/heroContent';
import { getHomeBanners } from './content/homeBanners';
import { getHomeRows } from './content/homeRows';
import { getReadinessText, needsLightSelection } from './content/readiness';
import { findPrimaryRun, getServiceState, getSkyState } from './content/serviceState';
import { useHomeInput } from './useHomeInput';

export function HomeScreen(): ReactNode {
  const input = useHomeInput();
  const timelineRun = findPrimaryRun(input) ?? findNextRun(input.upcomingRuns);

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
      <SummaryLine readinessText={getReadinessText(input)} />
    </SkyScreen>
  );
}
