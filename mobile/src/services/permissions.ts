import { Camera } from 'expo-camera';
import * as ImagePicker from 'expo-image-picker';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import type { PermissionKind, Permissions, PermissionStatus } from './types';

type PermissionMethod = () => Promise<{ status: PermissionStatus }>;

const METHODS: Record<PermissionKind, { get: PermissionMethod; request: PermissionMethod }> = {
  camera: {
    get: Camera.getCameraPermissionsAsync,
    request: Camera.requestCameraPermissionsAsync,
  },
  microphone: {
    get: Camera.getMicrophonePermissionsAsync,
    request: Camera.requestMicrophonePermissionsAsync,
  },
  photos: {
    get: ImagePicker.getMediaLibraryPermissionsAsync,
    request: ImagePicker.requestMediaLibraryPermissionsAsync,
  },
  notifications: {
    get: Notifications.getPermissionsAsync,
    request: Notifications.requestPermissionsAsync,
  },
};

export const permissions: Permissions = {
  getStatus: async (kind) => (await METHODS[kind].get()).status,
  requestAccess: async (kind) => (await METHODS[kind].request()).status,
  openSettings: () => Linking.openSettings(),
};
