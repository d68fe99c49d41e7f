import type { Clipboard, Links, Permissions } from '../../src/core/platform/platformServices';

type CameraPermission = Awaited<ReturnType<Permissions['requestCameraPermission']>>;

export class FakePermissions implements Permissions {
  cameraPermission: CameraPermission = 'granted';
  settingsOpenCount = 0;

  requestCameraPermission = async (): Promise<CameraPermission> => this.cameraPermission;

  openSystemSettings = async (): Promise<void> => {
    this.settingsOpenCount += 1;
  };
}

export class FakeClipboard implements Clipboard {
  text = '';

  getText = async (): Promise<string> => this.text;

  setText = (text: string): void => {
    this.text = text;
  };
}

export class FakeLinks implements Links {
  readonly openedUrls: string[] = [];
  /** While false, `openUrl` rejects, as when no installed app handles the URL. */
  hasHandler = true;

  openUrl = async (url: string): Promise<void> => {
    if (!this.hasHandler) throw new Error(`No handler for url=${url}`);
    this.openedUrls.push(url);
  };
}
