import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_400Regular_Italic } from '@expo-google-fonts/literata/400Regular_Italic';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { Asset } from 'expo-asset';

/** The faces that `app.config.ts` embeds in the phone builds. */
const FONT_FACES = [
  { family: 'Inter', weight: '400', asset: Inter_400Regular },
  { family: 'Inter', weight: '500', asset: Inter_500Medium },
  { family: 'Inter', weight: '600', asset: Inter_600SemiBold },
  { family: 'Literata', weight: '400', asset: Literata_400Regular },
  { family: 'Literata', weight: '400', style: 'italic', asset: Literata_400Regular_Italic },
  { family: 'Literata', weight: '600', asset: Literata_600SemiBold },
];

export async function loadFonts(): Promise<void> {
  await Promise.all(
    FONT_FACES.map(async ({ family, asset, ...descriptors }) => {
      document.fonts.add(
        await new FontFace(family, `url("${Asset.fromModule(asset).uri}")`, descriptors).load(),
      );
    }),
  );
}
