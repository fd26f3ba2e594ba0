import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

/** The phone's side of the native modules, emptied before each test. */
export const device = {
  secrets: new Map<string, string>(),
  /** By address, such as file:///documents/solves/a.jpg. */
  files: new Map<string, string>(),
  cameraPermission: { granted: true, canAskAgain: true, status: 'granted' },
  photo: { uri: 'file:///cache/photo.jpg', width: 3000, height: 4000 },
};

export function setOffline(offline: boolean) {
  jest.mocked(NetInfo.fetch).mockResolvedValue({ isConnected: !offline });
}

export async function resetDevice() {
  device.secrets.clear();
  device.files.clear();
  device.cameraPermission = { granted: true, canAskAgain: true, status: 'granted' };
  setOffline(false);
  await AsyncStorage.clear();
}

export const secureStore = {
  getItemAsync: async (key) => device.secrets.get(key) ?? null,
  setItemAsync: async (key, value) => void device.secrets.set(key, value),
  deleteItemAsync: async (key) => void device.secrets.delete(key),
};

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get contents() {
    return [...device.files.keys()].filter((uri) => uri === this.uri || uri.startsWith(`${this.uri}/`));
  }
  get exists() {
    return this.contents.length > 0;
  }
  create() {}
  async arrayBuffer() {
    return device.files.get(this.uri);
  }
  write(content) {
    device.files.set(this.uri, content);
  }
  delete() {
    if (!this.exists) throw new Error('No such file');
    this.contents.forEach((uri) => device.files.delete(uri));
  }
}

export const fileSystem = {
  File: Entry,
  Directory: Entry,
  Paths: { document: 'file:///documents', cache: 'file:///cache' },
};

export const cameraModule = {
  Camera: {
    getCameraPermissionsAsync: async () => device.cameraPermission,
    requestCameraPermissionsAsync: async () => device.cameraPermission,
  },
  CameraView({ ref, onCameraReady }) {
    useImperativeHandle(ref, () => ({ takePictureAsync: async () => device.photo }));
    const becomeReady = useEffectEvent(() => onCameraReady?.());
    useEffect(() => becomeReady(), []);
    return null;
  },
};
