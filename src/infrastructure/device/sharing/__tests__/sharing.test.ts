import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { codedError, runOn } from '../../__tests__/support/phone';
import { uriOf } from '../../files/appFolders';
import { phoneSharing } from '../sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));

const REPORT = 'cache/scratch/Report.pdf';
const PDF = 'application/pdf';

beforeEach(() => jest.clearAllMocks());

describe('the share sheet', () => {
  it('gets a file with its type', async () => {
    await phoneSharing.shareFile(REPORT, PDF);

    expect(shareAsync).toHaveBeenCalledWith(uriOf(REPORT), { mimeType: PDF });
  });

  it('gets text as a message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await phoneSharing.shareText('Dear Corner Store');

    expect(share).toHaveBeenCalledWith({ message: 'Dear Corner Store' });
  });

  it('ignores a second tap while it is open', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(codedError('ERR_SHARING_IN_PROGRESS'));

    await expect(phoneSharing.shareFile(REPORT, PDF)).resolves.toBeUndefined();
  });

  it('passes any other failure on', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(codedError('ERR_SHARING_FAILED'));

    await expect(phoneSharing.shareFile(REPORT, PDF)).rejects.toThrow('rejected');
  });
});

describe('viewing a PDF', () => {
  beforeEach(() => runOn('android'));

  it('goes through the share sheet on iOS', async () => {
    runOn('ios');

    await phoneSharing.viewPdf(REPORT);

    expect(shareAsync).toHaveBeenCalledWith(uriOf(REPORT), { mimeType: PDF });
  });

  it("lends the file to Android's viewer for reading", async () => {
    jest.spyOn(File.prototype, 'contentUri', 'get').mockReturnValueOnce('content://app/Report.pdf');

    await phoneSharing.viewPdf(REPORT);

    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: 'content://app/Report.pdf',
      type: PDF,
      flags: 1,
    });
  });

  it('reports that no viewer is installed', async () => {
    const fault = codedError(
      'ERR_UNEXPECTED',
      'android.content.ActivityNotFoundException: No Activity',
    );
    jest.mocked(startActivityAsync).mockRejectedValueOnce(fault);

    expect(await phoneSharing.viewPdf(REPORT)).toBe('noViewer');
  });

  it('ignores a second tap while the viewer is open', async () => {
    jest.mocked(startActivityAsync).mockRejectedValueOnce(codedError('E_ACTIVITY_ALREADY_STARTED'));

    expect(await phoneSharing.viewPdf(REPORT)).toBe('opened');
  });

  it('does not blame another failure on a missing viewer', async () => {
    jest.mocked(startActivityAsync).mockRejectedValueOnce(codedError('ERR_UNEXPECTED'));

    await expect(phoneSharing.viewPdf(REPORT)).rejects.toThrow('rejected');
  });
});
