import { PermissionsAndroid, Platform } from 'react-native';
import WifiManager from 'react-native-wifi-reborn';

export interface HotspotCredentials {
  ssid: string;
  passphrase: string;
}

export interface HotspotGateway {
  /** Joins the hotspot, routes the app's traffic to it and resolves to its setup API's base URL. */
  joinHotspot(credentials: HotspotCredentials): Promise<string>;
  /** Restores normal routing. Safe to call after a failed join. */
  leaveHotspot(credentials: HotspotCredentials): Promise<void>;
}

const SETUP_API_URL = 'http://192.168.4.1';

export function createHotspotGateway(): HotspotGateway {
  return {
    async joinHotspot({ ssid, passphrase }) {
      if (Platform.OS === 'android') {
        await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.ACCESS_FINE_LOCATION);
      }
      await WifiManager.connectToProtectedWifiSSID({ ssid, password: passphrase });
      if (Platform.OS === 'android') {
        await WifiManager.forceWifiUsageWithOptions(true, { noInternet: true });
      }
      return SETUP_API_URL;
    },
    async leaveHotspot({ ssid }) {
      if (Platform.OS === 'android') {
        await WifiManager.forceWifiUsageWithOptions(false, { noInternet: true });
        await WifiManager.disconnect();
      } else {
        await WifiManager.disconnectFromSSID(ssid);
      }
    },
  };
}
