import type { Coordinates } from "@tidyshift/domain/schemas/fields";
import {
  geocodeQuerySchema,
  type AddressSuggestion,
} from "@tidyshift/domain/schemas/geocoding";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useWatch } from "react-hook-form";
import { Keyboard } from "react-native";
import { useCompanyApi } from "../../../api/company-queries";
import type { SiteForm } from "../site-form-schema";
import {
  geocodeAddress,
  getLookupNotice,
  type LookupNotice,
} from "./address-lookup";
import { usePositionRequest, type PositionRequest } from "./usePositionRequest";

const LOOKUP_DELAY_MILLISECONDS = 700;

export interface PinControls {
  isLookingUp: boolean;
  notice: LookupNotice | null;
  /** Places the pin by the user's choice. Later lookups leave it there. */
  placePin: (coordinates: Coordinates) => void;
  selectSuggestion: (suggestion: AddressSuggestion) => void;
  /** Looks up the typed address unless that is done. Resolves to true if it led to a new notice. */
  lookUpAddress: () => Promise<boolean>;
  retryLookup: () => void;
  positionRequest: PositionRequest;
}

interface Lookup {
  address: string;
  /** Present while the request is running. */
  completion?: Promise<boolean>;
}

/** Keeps the form's pin in step with its address, until the user places the pin. */
export function usePinControls(form: SiteForm): PinControls {
  const companyApi = useCompanyApi();
  const typedAddress = useWatch({ control: form.control, name: "address" });
  const [isLookingUp, setIsLookingUp] = useState(false);
  const [notice, setNotice] = useState<LookupNotice | null>(null);
  // A saved pin may have been adjusted by hand, so it counts as placed by the user.
  const hasPin = form.getValues("pin") !== null;
  const isPlacedByUserRef = useRef(hasPin);
  const latestLookupRef = useRef<Lookup>({
    address: hasPin ? typedAddress : "",
  });

  function getAddress(): string {
    return form.getValues("address").trim();
  }

  function setPin(pin: Coordinates | null): void {
    form.setValue("pin", pin, { shouldDirty: true });
    if (pin !== null) {
      form.clearErrors("pin");
    }
  }

  function finishLookup(address: string, newNotice: LookupNotice | null): void {
    latestLookupRef.current = { address };
    setIsLookingUp(false);
    setNotice(newNotice);
  }

  function startLookup(address: string): void {
    const completion: Promise<boolean> = geocodeAddress(
      companyApi,
      address,
    ).then((result) => {
      if (latestLookupRef.current.completion !== completion) {
        return latestLookupRef.current.completion ?? false;
      }
      if (!isPlacedByUserRef.current) {
        setPin(result?.match ?? null);
      }
      const newNotice = getLookupNotice(result, form.getValues());
      finishLookup(address, newNotice);
      return newNotice !== null;
    });
    latestLookupRef.current = { address, completion };
    setIsLookingUp(true);
  }

  function lookUpAddress(): Promise<boolean> {
    const address = getAddress();
    if (!geocodeQuerySchema.safeParse({ address }).success) {
      finishLookup(address, null);
    } else if (address !== latestLookupRef.current.address) {
      startLookup(address);
    }
    return latestLookupRef.current.completion ?? Promise.resolve(false);
  }

  function applyUserPin({ lat, lng }: Coordinates): void {
    isPlacedByUserRef.current = true;
    setPin({ lat, lng });
    finishLookup(getAddress(), null);
  }

  const positionRequest = usePositionRequest(applyUserPin);

  function placePin(coordinates: Coordinates): void {
    positionRequest.cancelRequest();
    applyUserPin(coordinates);
  }

  function selectSuggestion(suggestion: AddressSuggestion): void {
    Keyboard.dismiss();
    form.setValue("address", suggestion.label, { shouldDirty: true });
    placePin(suggestion);
  }

  const handleTypingPause = useEffectEvent(() => void lookUpAddress());
  useEffect(() => {
    const timer = setTimeout(
      () => handleTypingPause(),
      LOOKUP_DELAY_MILLISECONDS,
    );
    return () => clearTimeout(timer);
  }, [typedAddress]);

  return {
    isLookingUp,
    notice,
    placePin,
    selectSuggestion,
    lookUpAddress,
    positionRequest,
    retryLookup: () => startLookup(getAddress()),
  };
}
