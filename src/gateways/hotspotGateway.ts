import { Linking, PermissionsAndroid, Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';

export interface HotspotCredentials {
  ssid: string;
  passphrase: string;
}

export type JoinFailure = 'notJoined' | 'locationDenied' | 'locationOff' | 'wifiOff';

export type JoinResult = { setupApiUrl: string } | { failure: JoinFailure };

export interface HotspotGateway {
  /** False if the user has to join the hotspot through system Settings. */
  canJoinHotspot: boolean;
  /** Joins the hotspot and routes the app's traffic to it. */
  joinHotspot(credentials: HotspotCredentials): Promise<JoinResult>;
  /** Routes the app's traffic to the hotspot that the user joined through system Settings. */
  bindToHotspot(credentials: HotspotCredentials): Promise<JoinResult>;
  /** Restores normal routing. It never rejects, and is safe after a failed join. */
  leaveHotspot(credentials: HotspotCredentials): Promise<void>;
  openWifiSettings(): Promise<void>;
}

const SETUP_API_URL = 'http://192.168.4.1';
const JOIN_TIMEOUT_SECONDS = 30;

const FAILURES_BY_NATIVE_CODE: Record<string, JoinFailure | undefined> = {
  locationPermissionDenied: 'locationDenied',
  locationPermissionMissing: 'locationDenied',
  locationPermissionRestricted: 'locationDenied',
  locationServicesOff: 'locationOff',
  couldNotEnableWifi: 'wifiOff',
};

function getJoinFailure(error: unknown): JoinFailure {
  return FAILURES_BY_NATIVE_CODE[(error as { code?: string }).code ?? ''] ?? 'notJoined';
}

/** Android 12 ignores a request for precise location that omits approximate location. */
async function requestLocationPermission(): Promise<boolean> {
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const results = await PermissionsAndroid.requestMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  return results[ACCESS_FINE_LOCATION] === PermissionsAndroid.RESULTS.GRANTED;
}

/** Android sends requests by mobile data while Wi-Fi has no internet, unless the process is bound. */
function setWifiBinding(isBound: boolean): Promise<void> {
  return WifiManager.forceWifiUsageWithOptions(isBound, { noInternet: true });
}

export function createHotspotGateway(): HotspotGateway {
  const isAndroid = Platform.OS === 'android';
  // The library exports the native module itself, which is absent if it failed to load.
  const hasNativeModule = Boolean(WifiManager);

  return {
    canJoinHotspot: hasNativeModule,

    async joinHotspot({ ssid, passphrase }) {
      try {
        if (isAndroid && !(await requestLocationPermission())) return { failure: 'locationDenied' };
        await WifiManager.connectToProtectedWifiSSID({
          ssid,
          password: passphrase,
          timeout: JOIN_TIMEOUT_SECONDS,
        });
        if (isAndroid) await setWifiBinding(true);
        return { setupApiUrl: SETUP_API_URL };
      } catch (error) {
        return { failure: getJoinFailure(error) };
      }
    },

    async bindToHotspot() {
      try {
        if (isAndroid && hasNativeModule) {
          // Without a Wi-Fi connection, the binding call never resolves.
          if (!(await WifiManager.connectionStatus())) return { failure: 'notJoined' };
          await setWifiBinding(true);
        }
        return { setupApiUrl: SETUP_API_URL };
      } catch (error) {
        return { failure: getJoinFailure(error) };
      }
    },

    async leaveHotspot({ ssid }) {
      if (!hasNativeModule) return;
      // Removing the network by name leaves the home network connected after a failed join.
      await Promise.allSettled(
        isAndroid
          ? [setWifiBinding(false), WifiManager.isRemoveWifiNetwork(ssid)]
          : [WifiManager.disconnectFromSSID(ssid)],
      );
    },

    // iOS has no public link to its Wi-Fi page.
    openWifiSettings: () =>
      isAndroid ? Linking.sendIntent('android.settings.WIFI_SETTINGS') : Linking.openSettings(),
  };
}
