import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, ViewfinderProps } from './scanner';

function Viewfinder({ ref, torch, onReady, onError }: ViewfinderProps): ReactNode {
  const view = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async take() {
      if (!view.current) throw new Error('The camera is closed');
      return (await view.current.takePictureAsync()).uri;
    },
  }));
  return (
    <CameraView
      ref={view}
      facing="back"
      enableTorch={torch}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const phoneCamera: Camera = {
  allowed: async () => (await ExpoCamera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};
