import type { ReactElement } from 'react';
import { Image, Pressable, StyleSheet, Text, View } from 'react-native';

/** The development server's barcode sources know every code but the last. */
const SAMPLE_PRODUCTS = [
  { label: 'Cola', code: '050000463916' },
  { label: 'Book', code: '9780306406157' },
  { label: 'Record', code: '5012345678900' },
  { label: 'Unknown', code: '4006381333931' },
];

const SCENE_COLORS = ['#2F4A3C', '#22314D', '#3D2C3F'];

/** A medal that carries its shot number, so that the order of photos is visible. */
export function getScenePictureUri(sceneIndex: number): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="3024" height="4032" viewBox="-150 -200 300 400">
    <linearGradient id="gold" x2="1" y2="1">
      <stop offset="0.1" stop-color="#FBEDB0"/><stop offset="1" stop-color="#A88020"/>
    </linearGradient>
    <rect x="-150" y="-200" width="300" height="400" fill="${SCENE_COLORS[sceneIndex % SCENE_COLORS.length]}"/>
    <circle cx="4" cy="7" r="108" opacity="0.3"/><circle r="108" fill="url(#gold)"/>
    <circle r="96" fill="none" stroke="#83600F" stroke-width="3" stroke-linecap="round" stroke-dasharray="0 7"/>
    <text y="34" font-size="96" font-family="serif" font-weight="700" text-anchor="middle" fill="#83600F">${sceneIndex + 1}</text>
  </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

export function FakePhotoScene({ sceneIndex }: { sceneIndex: number }): ReactElement {
  return <Image source={{ uri: getScenePictureUri(sceneIndex) }} style={StyleSheet.absoluteFill} />;
}

interface FakeScannerSceneProps {
  isTorchOn: boolean;
  onSelectCode(code: string): void;
}

/** Tapping a product's label stands in for pointing the camera at it. */
export function FakeScannerScene({ isTorchOn, onSelectCode }: FakeScannerSceneProps): ReactElement {
  return (
    <View style={[styles.scene, isTorchOn && styles.litScene]}>
      <View style={styles.products}>
        {SAMPLE_PRODUCTS.map(({ label, code }) => (
          <Pressable
            key={code}
            role="button"
            aria-label={`Simulate scanning: ${label}`}
            onPress={() => onSelectCode(code)}
            style={styles.product}
          >
            <View style={styles.bars}>
              {[...code, ...code].map((digit, index) => (
                <View key={index} style={[styles.bar, { flex: (Number(digit) % 3) + 1 }]} />
              ))}
            </View>
            <Text style={styles.label}>{label}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#333A47' },
  litScene: { backgroundColor: '#6A7183' },
  products: { width: 216, flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  product: { width: 104, padding: 6, borderRadius: 4, backgroundColor: '#F5F3EA' },
  bars: { height: 34, flexDirection: 'row', gap: 2 },
  bar: { backgroundColor: '#111111' },
  label: { marginTop: 2, fontSize: 11, textAlign: 'center', color: '#111111' },
});
