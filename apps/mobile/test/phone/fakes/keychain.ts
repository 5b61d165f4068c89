import { onAndroid } from './disk';

const failure = code => Object.assign(new Error(code), { code });

let item = null;
let keyIsInvalid = false;

export const security = {
  reset() {
    item = null;
    keyIsInvalid = false;
    Object.assign(security, {
      hasPasscode: true,
      hasFingerprint: true,
      beforeAndroid11: false,
      /** The error code that the next prompts end in, or null if the owner passes them. */
      promptError: null,
      prompts: 0,
      previewHidden: false,
    });
  },
  removePasscode() {
    Object.assign(security, { hasPasscode: false, hasFingerprint: false });
    if (onAndroid) keyIsInvalid = item !== null;
    else if (item?.accessible === 'AccessibleWhenPasscodeSetThisDeviceOnly') item = null;
    else if (item) item.unusable = true;
  },
  /** The worst case on each platform. */
  changeFingerprints() {
    if (onAndroid) keyIsInvalid = true;
    else if (item?.accessControl.includes('CurrentSet')) item = null;
  },
  spoilItem() {
    item.unusable = true;
  },
};

function prompt() {
  security.prompts += 1;
  if (security.promptError) throw failure(security.promptError);
}

export const RNKeychainManager = {
  getConstants: () => ({}),
  isPasscodeAuthAvailable: async () => security.hasPasscode && !security.beforeAndroid11,
  getSupportedBiometryType: async () => (security.hasFingerprint ? 'Fingerprint' : null),
  async setGenericPasswordForOptions(options, username, password) {
    if (!security.hasPasscode) throw failure('E_PASSCODE_NOT_SET');
    if (onAndroid && options.storage !== 'KeystoreRSAECB') prompt();
    item = { ...options, username, password };
    return { service: options.service };
  },
  async getGenericPasswordForOptions({ service }) {
    if (item?.service !== service) return false;
    if (keyIsInvalid) throw failure('E_AUTH_INVALIDATED');
    if (item.unusable) throw failure('E_AUTH_ERROR');
    if (item.accessControl) prompt();
    return item;
  },
  async resetGenericPasswordForOptions() {
    // Android finds the key to delete through the stored entry.
    if (item) keyIsInvalid = false;
    item = null;
    return true;
  },
};

export const AppSwitcher = {
  setPreviewHidden(hidden) {
    security.previewHidden = hidden;
  },
};
