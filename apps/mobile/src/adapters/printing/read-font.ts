import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { FONT_ASSETS, type FontFamily } from '../../ui/theme/fonts';

/** Returns a bundled TrueType file in base64. */
export async function readFont(fontFamily: FontFamily): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(FONT_ASSETS[fontFamily]).downloadAsync();
  return new File(localUri ?? uri).base64();
}
