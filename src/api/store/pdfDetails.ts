import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PdfDetails } from '../report/pdf';

/** The lines that were typed into the PDF form. They last until the app quits, for the job's next report. */
export type PdfDetailsState = Partial<PdfDetails>;

const initialState: PdfDetailsState = {};

export const pdfDetailsSlice = createSlice({
  name: 'pdfDetails',
  initialState,
  reducers: {
    pdfDetailsEdited: (state, { payload }: PayloadAction<PdfDetailsState>) => ({ ...state, ...payload }),
  },
});

export const { pdfDetailsEdited } = pdfDetailsSlice.actions;
