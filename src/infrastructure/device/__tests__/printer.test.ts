import { printToFileAsync } from 'expo-print';

import { uriOf } from '../files/appFolders';
import { expoPrinter } from '../printer';

import { emptyAppFolders, putFile, runOn, textAt } from './support/phone';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./support/legacyFileSystem'));

const HTML = '<html><head></head><body>Report</body></html>';
const A4 = { width: 595.28, height: 841.89, margins: { top: 40, right: 41, bottom: 60, left: 42 } };

const library = jest.mocked(printToFileAsync);
const print = () => expoPrinter.printToPdf(HTML, A4, 'cache/scratch/report.pdf');
const neverAnswer = () => new Promise(() => {});

beforeEach(() => {
  jest.useFakeTimers();
  emptyAppFolders();
  library.mockReset().mockImplementation(async () => ({
    uri: putFile(uriOf('cache/Print/4C1F.pdf'), '%PDF'),
    numberOfPages: 1,
  }));
});

afterEach(() => jest.runAllTimersAsync());

describe("the phone's printer", () => {
  it('puts the PDF where it was asked to', async () => {
    await print();

    expect(textAt(uriOf('cache/scratch/report.pdf'))).toBe('%PDF');
  });

  it('removes what an earlier print left behind', async () => {
    const leftover = putFile(uriOf('cache/Print/old.pdf'), '%PDF');

    await print();

    expect(textAt(leftover)).toBeNull();
  });

  it('gives iOS its margins as an option only', async () => {
    runOn('ios');

    await print();

    expect(library).toHaveBeenCalledWith({
      html: HTML,
      width: 595,
      height: 842,
      margins: A4.margins,
    });
  });

  it('gives Android its margins as CSS only', async () => {
    runOn('android');

    await print();

    expect(library).toHaveBeenCalledWith({
      html: expect.stringContaining('@page { margin: 40pt 41pt 60pt 42pt; }</style></head>'),
      width: 595,
      height: 842,
      textZoom: 100,
    });
  });

  it('tries a failed print once more', async () => {
    library.mockRejectedValueOnce(new Error('An error occurred while writing the PDF data'));

    await print();

    expect(library).toHaveBeenCalledTimes(2);
  });

  it('gives up on a print that never answers', async () => {
    library.mockImplementation(neverAnswer);

    const outcome = print().catch(String);
    await jest.runAllTimersAsync();

    expect(await outcome).toContain('Printing took too long.');
  });

  it('holds a print back while another is running', async () => {
    library.mockImplementationOnce(neverAnswer);

    Promise.allSettled([print(), print()]);
    await jest.advanceTimersByTimeAsync(1000);

    expect(library).toHaveBeenCalledTimes(1);
  });

  it('prints again after giving up', async () => {
    library.mockImplementationOnce(neverAnswer).mockImplementationOnce(neverAnswer);

    const outcomes = Promise.allSettled([print(), print()]);
    await jest.runAllTimersAsync();

    expect(await outcomes).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
  });
});
