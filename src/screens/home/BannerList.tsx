import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { sizes } from '@/constants/theme';

import type { BannerContent } from './content/homeModel';
import { useHomeAction } from './useHomeAction';

/** The row that reveals further banners counts as one. */
const MAX_COLLAPSED_CARDS = 3;

function HomeBanner({ action, dismissAction, ...bannerProps }: Omit<BannerContent, 'key'>): ReactNode {
  const handlePress = useHomeAction(action);
  const handleDismiss = useHomeAction(dismissAction);
  return (
    <Banner
      action={
        handleDismiss && (
          <IconButton
            icon="close"
            color="textSecondary"
            accessibilityLabel="Dismiss"
            onPress={handleDismiss}
          />
        )
      }
      onPress={handlePress}
      {...bannerProps}
    />
  );
}

export function BannerList({ banners }: { banners: BannerContent[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = banners.length > MAX_COLLAPSED_CARDS;
  const visibleBanners = isCollapsible && !isExpanded ? banners.slice(0, MAX_COLLAPSED_CARDS - 1) : banners;
  return (
    <>
      {visibleBanners.map(({ key, ...banner }) => (
        <HomeBanner key={key} {...banner} />
      ))}
      {isCollapsible && (
        <Row
          icon="warning-outline"
          iconColor="warning"
          title={
            isExpanded ? 'Show fewer warnings' : `${banners.length - visibleBanners.length} more warnings`
          }
          titleVariant="value"
          trailing={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              color="textSecondary"
              size={sizes.smallIcon}
            />
          }
          chevron={false}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
