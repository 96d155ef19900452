import { registerApp } from '@/registerApp';
import { createDeviceServices } from '@/services/createDeviceServices';
import { createScreenLock } from '@/services/createScreenLock';
import { createStoreBilling } from '@/services/createStoreBilling';

registerApp(() => ({
  ...createDeviceServices(),
  billing: createStoreBilling(),
  screenLock: createScreenLock(),
}));
