import type { AppearanceGateway } from '../../src/gateways/appearanceGateway';

export function createBrowserAppearanceGateway(): AppearanceGateway {
  return {
    setAppearance() {},
    setBackgroundColor(color) {
      document.body.style.backgroundColor = color;
    },
  };
}
