import { Image } from 'react-native';
import { Image as Compressor } from 'react-native-compressor';
import { shrinkInSteps } from '../common/shrinkInSteps';
import { locate } from './paths';

export const shrinkPhoto = shrinkInSteps({
  measure: uri => Image.getSize(uri),

  async toJpeg(uri, { width, height }, quality) {
    // A square bound, because iOS turns a photo upright before it scales, and Android afterwards.
    const side = Math.max(width, height);
    // `auto` decodes at a reduced size. `manual` needs 800 MB for a 200-megapixel photo.
    const compressed = await Compressor.compress(uri, {
      compressionMethod: 'auto',
      maxWidth: side,
      maxHeight: side,
      quality,
      output: 'jpg',
    });
    return locate(compressed);
  },
});
