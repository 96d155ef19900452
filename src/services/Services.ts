import type { View } from 'react-native';

import type { Database } from '@/data/Database';
import type { BackgroundEvent } from '@/domain/backgroundEvent';
import type { ActiveEntitlement, Entitlement, Plan, PurchaseResult } from '@/domain/entitlement';
import type { Appearance } from '@/domain/settings';
import type { PixelSize } from '@/domain/shareImage';
import type { ClockSample } from '@/domain/time';

export type Unsubscribe = () => void;

export interface Clock {
  getSample: () => ClockSample;
}

/** `inactive` is iOS only: the app is on screen behind a system dialog or Control Center. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  getState: () => LifecycleState;
  subscribe: (listener: (state: LifecycleState) => void) => Unsubscribe;
}

export interface ScreenLock {
  /** False on an iPhone without a passcode, where a lock looks the same as leaving the app. */
  canDetectScreenLock: () => boolean;
  /** True on Android. On iOS, detection also depends on a passcode delay that apps cannot read. */
  isDetectionGuaranteed: boolean;
  getBackgroundEvent: () => BackgroundEvent | null;
  /** Does nothing if a newer record has replaced this one, or while the app is in the background. */
  clearBackgroundEvent: (backgroundedAt: number) => void;
  /** Calls `listener` once `isScreenLocked` of the current record is final. */
  subscribe: (listener: () => void) => Unsubscribe;
}

/** Every call rejects when the store is unreachable or the device is offline. */
export interface Billing {
  getPlans: () => Promise<Plan[]>;
  purchase: (productId: string) => Promise<PurchaseResult>;
  restore: () => Promise<ActiveEntitlement | null>;
  getEntitlement: () => Promise<Entitlement>;
  openSubscriptionManagement: () => Promise<void>;
  /** Calls `listener` after a transaction made outside the app, such as an approval or a refund. */
  subscribe: (listener: () => void) => Unsubscribe;
}

export type NotificationId = 'session-end' | 'break-end';
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** `schedule` and `cancel` take effect in call order. */
export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<void>;
  /** Replaces the notification with this `id`. `session-end` is not shown in the foreground. */
  schedule: (id: NotificationId, fireAt: number) => Promise<void>;
  /** Removes the notification with this `id`, whether it is scheduled or already delivered. */
  cancel: (id: NotificationId) => Promise<void>;
  /** Plays the notification sound once, with no banner. Silent mode mutes it. */
  playSound: () => Promise<void>;
  openSystemSettings: () => Promise<void>;
}

export interface Haptics {
  playLightImpact: () => Promise<void>;
}

/** Themes what the system draws for the app, such as the share sheet and the text menu. */
export interface NativeTheme {
  setAppearance: (appearance: Appearance) => void;
}

export interface CapturedImage {
  uri: string;
  /** Deletes the temporary file. */
  release: () => void;
}

export interface ImageCapture {
  /** `view` must be laid out at `getCaptureLayoutWidth(size, pixelRatio)`. */
  capturePng: (view: View, size: PixelSize) => Promise<CapturedImage>;
}

export interface PickedFile {
  sizeBytes: number;
  readText: () => Promise<string>;
}

export interface Files {
  /** Both share calls resolve when the share sheet closes, whether or not the file was shared. */
  shareJson: (fileName: string, json: string) => Promise<void>;
  sharePng: (fileName: string, sourceUri: string) => Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  deleteExportedFiles: () => Promise<void>;
}

export interface StoreReview {
  /** Shows the system prompt, else the store page. `unavailable` means that neither exists. */
  requestReview: () => Promise<'requested' | 'unavailable'>;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface Services {
  database: Database;
  clock: Clock;
  createUuid: () => string;
  lifecycle: Lifecycle;
  screenLock: ScreenLock;
  billing: Billing;
  notifications: Notifications;
  haptics: Haptics;
  nativeTheme: NativeTheme;
  imageCapture: ImageCapture;
  files: Files;
  storeReview: StoreReview;
}

/** Called at launch, and again on each retry after a failure. */
export type CreateServices = () => Services | Promise<Services>;
