/** Stands in for expo-image-manipulator, and records what it was asked to do. */
export const manipulator = {
  /** Of the picture that is opened; null makes it a file that is no picture. */
  size: { width: 3000, height: 4000 },
  /** The length of a JPEG's base64 at each quality. */
  lengthAt: (_quality: number) => 8,
  saved: [],
};

export function resetManipulator() {
  Object.assign(manipulator, { size: { width: 3000, height: 4000 }, lengthAt: () => 8, saved: [] });
}

export function manipulatorModule(files: Map<string, string>) {
  function manipulate(source) {
    const actions = {};
    const context = Object.fromEntries(
      ['crop', 'resize', 'rotate'].map((name) => [name, (value) => ((actions[name] = value), context)]),
    );
    context.renderAsync = async () => {
      if (!manipulator.size) throw new Error(`Could not load ${source}`);
      const size = actions.resize ?? manipulator.size;
      async function saveAsync({ compress }) {
        const uri = `file:///cache/ImageManipulator/saved-${manipulator.saved.push({ ...actions, compress })}.jpg`;
        files.set(uri, '');
        return { ...size, uri, base64: 'A'.repeat(manipulator.lengthAt(compress)) };
      }
      return { ...size, saveAsync, release() {} };
    };
    return context;
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg', PNG: 'png' } };
}
