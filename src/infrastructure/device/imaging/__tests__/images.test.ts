import { requireOptionalNativeModule } from 'expo';
import { ImageManipulator } from 'expo-image-manipulator';

import { emptyAppFolders, putFile, textAt } from '../../__tests__/support/phone';
import { uriOf } from '../../files/appFolders';
import { expoImages } from '../images';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn(() => null) }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

// Here an image file holds JSON that describes its pixels, and anything else cannot be decoded.
const PHOTO = JSON.stringify({ width: 4000, height: 3000 });
const LIBRARY_OUTPUT = uriOf('cache/ImageManipulator/7A1B.jpg');

const unreleased = new Set();

function nativeObject(members) {
  const object = { ...members, release: () => unreleased.delete(object) };
  unreleased.add(object);
  return object;
}

function imageRef(pixels) {
  const saveAsync = async (options) => ({
    uri: putFile(LIBRARY_OUTPUT, JSON.stringify({ ...pixels, ...options })),
  });
  return nativeObject({ ...pixels, pixels, saveAsync });
}

function manipulate(source) {
  const steps = [];
  const addStep = (step) => {
    steps.push(step);
    return context;
  };
  const context = nativeObject({
    resize: (size) => addStep(() => size),
    rotate: () => addStep(({ width, height }) => ({ width: height, height: width })),
    async renderAsync() {
      const decoded = source.pixels ?? JSON.parse(textAt(source));
      return imageRef(steps.reduce((pixels, step) => step(pixels), decoded));
    },
  });
  return context;
}

async function jpegOf(content, options = {}) {
  putFile(uriOf('documents/source'), content);
  const fit = ({ width, height }) => ({ width: width / 2, height: height / 2 });
  await expoImages.writeJpeg('documents/source', 'cache/copies/a.jpg', {
    fit,
    quality: 0.6,
    ...options,
  });
  return JSON.parse(textAt(uriOf('cache/copies/a.jpg')));
}

beforeEach(() => {
  emptyAppFolders();
  unreleased.clear();
  jest.mocked(ImageManipulator.manipulate).mockImplementation(manipulate);
});

describe("the phone's image tool", () => {
  it('writes a JPEG of the size and quality asked for', async () => {
    expect(await jpegOf(PHOTO)).toEqual({
      width: 2000,
      height: 1500,
      format: 'jpeg',
      compress: 0.6,
    });
  });

  it('turns the image after shrinking it', async () => {
    expect(await jpegOf(PHOTO, { rotation: 90 })).toMatchObject({ width: 1500, height: 2000 });
  });

  it('has Android paint white behind the image before it is saved', async () => {
    jest.mocked(requireOptionalNativeModule).mockReturnValueOnce({
      paintBehind: async ({ pixels }) => Object.assign(pixels, { background: 'white' }),
    });

    expect(await jpegOf(PHOTO)).toMatchObject({ background: 'white' });
  });

  it("leaves no copy in the library's folder", async () => {
    await jpegOf(PHOTO);

    expect(textAt(LIBRARY_OUTPUT)).toBeNull();
  });

  it('rejects an image that cannot be decoded', async () => {
    await expect(jpegOf('damaged')).rejects.toThrow();
  });

  it.each([
    ['a photo', PHOTO],
    ['a damaged image', 'damaged'],
  ])('holds no native memory after %s', async (_, content) => {
    await Promise.allSettled([jpegOf(content)]);

    expect(unreleased.size).toBe(0);
  });

  it('measures an image', async () => {
    putFile(uriOf('cache/a.jpg'), PHOTO);

    expect(await expoImages.measure('cache/a.jpg')).toEqual({ width: 4000, height: 3000 });
  });
});
