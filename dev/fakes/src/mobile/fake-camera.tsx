import type { PermissionState } from "@tidyshift/mobile/src/ports/permission-state";
import type {
  Camera,
  ViewfinderProps,
} from "@tidyshift/mobile/src/ports/photos";
import { Image } from "expo-image";
import { useEffect, useImperativeHandle, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import viewfinderScene from "../../assets/damage-glass.jpg";
import {
  createObservableValue,
  type ObservableValue,
} from "./observable-value";
import type { LoadSamplePhoto } from "./sample-photos";

export interface FakeCamera extends Camera {
  access: ObservableValue<PermissionState>;
}

export function createFakeCamera(loadSamplePhoto: LoadSamplePhoto): FakeCamera {
  const access = createObservableValue<PermissionState>("granted");

  function Viewfinder({ ref, onReady }: ViewfinderProps): ReactNode {
    useImperativeHandle(ref, () => ({
      takePhoto: () => loadSamplePhoto("camera"),
    }));
    useEffect(onReady, [onReady]);
    return (
      <Image
        source={viewfinderScene}
        accessible={false}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return {
    access,
    Viewfinder,
    getAccess: () => Promise.resolve(access.get()),
    requestAccess() {
      if (access.get() === "undetermined") {
        access.set("granted");
      }
      return Promise.resolve(access.get());
    },
  };
}
