import { LabelsScreen } from '@/screens/labels_screen';
import { PhotoViewerScreen } from '@/screens/photo_viewer_screen';
import { ScanScreen } from '@/screens/scan_screen';

import { RootStack } from '../root_stack';

export const mediaRoutes = (
  <>
    <RootStack.Screen
      name="Scan"
      component={ScanScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <RootStack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      // The back swipe would take over the swipe to the previous photo.
      options={{ animation: 'fade', gestureEnabled: false }}
    />
    <RootStack.Screen name="Labels" component={LabelsScreen} />
  </>
);
