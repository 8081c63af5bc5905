import type { Instructions } from '@/components/InstructionsCard';

interface VendorGuide extends Instructions {
  /** Values of `Build.MANUFACTURER`, in lower case. */
  manufacturers: string[];
}

export const VENDOR_GUIDES: VendorGuide[] = [
  {
    title: 'Samsung',
    manufacturers: ['samsung'],
    steps: [
      'In the app settings, open Battery and choose Unrestricted.',
      'In Settings › Battery › Background usage limits, remove Foredawn from the sleeping and deep sleeping apps.',
      'Switch off “Put unused apps to sleep”.',
    ],
  },
  {
    title: 'Xiaomi, Redmi, POCO',
    manufacturers: ['xiaomi', 'redmi', 'poco'],
    steps: [
      'In the app settings, switch on Autostart.',
      'Under Battery saver, choose “No restrictions”.',
      'In the recent apps, hold Foredawn and tap the padlock.',
    ],
  },
  {
    title: 'Huawei, Honor',
    manufacturers: ['huawei', 'honor'],
    steps: [
      'In Settings › Battery › App launch, set Foredawn to “Manage manually”.',
      'Switch on Auto-launch, Secondary launch and Run in background.',
    ],
  },
  {
    title: 'OnePlus, OPPO, realme',
    manufacturers: ['oneplus', 'oppo', 'realme'],
    steps: [
      'In the app settings, open Battery usage and allow background activity and auto launch.',
      'In Settings › Battery, switch off “Sleep standby optimisation”, which cuts Wi-Fi at night.',
    ],
  },
  {
    title: 'vivo, iQOO',
    manufacturers: ['vivo', 'iqoo'],
    steps: [
      'In the app settings, open Permissions and switch on Autostart.',
      'In Settings › Battery, allow Foredawn high background power use.',
    ],
  },
  {
    title: 'Pixel, Motorola, Nokia',
    manufacturers: ['google', 'motorola', 'hmd global'],
    steps: [
      'In the app settings, open App battery usage and choose Unrestricted.',
      'If you use Extreme Battery Saver, make Foredawn an essential app.',
    ],
  },
];

export function findVendorGuide(manufacturer: string): VendorGuide | undefined {
  return VENDOR_GUIDES.find((guide) => guide.manufacturers.includes(manufacturer.toLowerCase()));
}
