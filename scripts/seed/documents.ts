import { PDFDocument, rgb, StandardFonts } from 'pdf-lib';
import type { Bytes } from '../../src/device/bytes';

export interface SampleDocument {
  title: string;
  subtitle: string;
  /** For each page, its paragraphs by heading. */
  pages: Record<string, string>[];
}

export const TENANCY_AGREEMENT: SampleDocument = {
  title: 'Tenancy agreement',
  subtitle: 'Flat 3, 14 Ropewalk Lane, Eastmere',
  pages: [
    {
      '1. Parties':
        'This agreement is between Quayside Lettings, the landlord, and Alex Marsh, the tenant.',
      '2. Term': 'The tenancy runs for twelve months, and from month to month after that.',
      '3. Rent': 'The rent is £925 a month, paid in advance on the first day of each month.',
      '4. Deposit':
        'The deposit of £1,065 is held in a protected scheme, and is returned within ten days of the final inspection.',
      '5. Repairs':
        'The landlord keeps the roof, the heating and the wiring in good order, and has the boiler serviced once a year.',
    },
    {
      '6. Access': 'Except in an emergency, the landlord gives 24 hours of notice before a visit.',
      '7. Notice':
        'After the first year, either party may end the tenancy with two months of written notice.',
    },
  ],
};

export const TRAVEL_INSURANCE: SampleDocument = {
  title: 'Travel insurance',
  subtitle: 'Annual policy TI-204817 for Alex Marsh',
  pages: [
    {
      Cover:
        'Medical costs up to £5,000,000, cancellation up to £3,000 and equipment up to £2,500.',
      'In an emergency': 'Call 020 7946 0188 at any hour, and quote the policy number.',
      Claims: 'Report a theft to the police within 24 hours, and claim within 30 days.',
    },
  ],
};

export const TENDER_SUMMARY: SampleDocument = {
  title: 'Tender summary',
  subtitle: 'Eastmere harbour dredging, lot 2',
  pages: [
    {
      'Bids received': 'Three bids were received before the deadline. One was later withdrawn.',
      Decision: 'The panel awarded the contract to the highest bidder, on grounds of experience.',
    },
  ],
};

const MARGIN = 64;
const SECTION_HEIGHT = 92;

export async function createPdf({ title, subtitle, pages }: SampleDocument): Promise<Bytes> {
  const pdf = await PDFDocument.create();
  const bold = await pdf.embedFont(StandardFonts.HelveticaBold);
  for (const sections of pages) {
    const page = pdf.addPage();
    const top = page.getHeight() - MARGIN;
    const layout = { x: MARGIN, maxWidth: page.getWidth() - 2 * MARGIN, lineHeight: 19 };
    page.drawText(title, { ...layout, y: top - 24, size: 28, font: bold });
    page.drawText(subtitle, { ...layout, y: top - 50, size: 14, color: rgb(0.35, 0.4, 0.42) });
    for (const [index, [heading, text]] of Object.entries(sections).entries()) {
      const y = top - 116 - index * SECTION_HEIGHT;
      page.drawText(heading, { ...layout, y, size: 15, font: bold });
      page.drawText(text, { ...layout, y: y - 24, size: 13 });
    }
  }
  return new Uint8Array(await pdf.save());
}
