import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

/** The phone's side of the native modules, emptied before each test. */
export const device = {
  secrets: new Map<string, string>(),
  /** By address, such as file:///documents/solves/a.jpg. */
  files: new Map<string, string>(),
  cameraPermission: { granted: true, canAskAgain: true, status: 'granted' },
  /** The EXIF orientation of the camera's photos. */
  orientation: 6,
};

export function setOffline(offline: boolean) {
  jest.mocked(NetInfo.fetch).mockResolvedValue({ isConnected: !offline });
}

export async function resetDevice() {
  device.secrets.clear();
  device.files.clear();
  device.cameraPermission = { granted: true, canAskAgain: true, status: 'granted' };
  device.orientation = 6;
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
  get name() {
    return this.uri.split('/').at(-1);
  }
  list() {
    return this.contents.map((uri) => new Entry(uri));
  }
  create() {}
  async base64() {
    return device.files.get(this.uri);
  }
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

async function takePictureAsync({ exif }) {
  const uri = `file:///cache/Camera/${Math.random()}.jpg`;
  device.files.set(uri, '');
  return { uri, exif: exif ? { Orientation: device.orientation } : undefined };
}

export const cameraModule = {
  Camera: {
    getCameraPermissionsAsync: async () => device.cameraPermission,
    requestCameraPermissionsAsync: async () => device.cameraPermission,
  },
  CameraView({ ref, onCameraReady }) {
    useImperativeHandle(ref, () => ({ takePictureAsync }));
    const becomeReady = useEffectEvent(() => onCameraReady?.());
    useEffect(() => becomeReady(), []);
    return null;
  },
};
