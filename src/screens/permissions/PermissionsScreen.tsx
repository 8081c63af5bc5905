import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { HelpNote } from '@/components/HelpNote';
import { InstructionsCard } from '@/components/InstructionsCard';
import { SectionLabel } from '@/components/SectionLabel';
import { StackScreen } from '@/components/StackScreen';
import { useCommand } from '@/hooks/useCommand';
import { useDependencies } from '@/hooks/useDependencies';

import { PermissionRow } from './PermissionRow';
import { findVendorGuide, VENDOR_GUIDES } from './vendorGuides';

export function PermissionsScreen(): ReactNode {
  const { deviceInfo, permissions } = useDependencies();
  const [openAppSettings] = useCommand('open the settings', () => permissions.openAppSettings());
  const ownGuide = findVendorGuide(deviceInfo.manufacturer);
  return (
    <StackScreen
      title="Permissions and battery"
      footer={
        <Button
          variant="secondary"
          icon="open-outline"
          iconColor="accent"
          label="Open app settings"
          onPress={openAppSettings}
        />
      }
    >
      <PermissionRow kind="batteryExempt" />
      <PermissionRow kind="hibernationExempt" />
      <PermissionRow kind="exactAlarms" />
      <PermissionRow kind="notifications" />
      <PermissionRow kind="overlay" />

      <SectionLabel>Battery savers and autostart</SectionLabel>
      <HelpNote>
        {
          "Many phones and cleaner apps add a battery saver that Foredawn can't see. Exclude it there too. Menu names vary by model."
        }
      </HelpNote>
      {ownGuide && (
        <InstructionsCard
          initiallyExpanded
          icon="phone-portrait"
          title={ownGuide.title}
          subtitle="Your phone"
          steps={ownGuide.steps}
        />
      )}
      {VENDOR_GUIDES.filter((guide) => guide !== ownGuide).map(({ title, steps }) => (
        <InstructionsCard key={title} icon="phone-portrait-outline" title={title} steps={steps} />
      ))}
    </StackScreen>
  );
}
