import type { pdf as english } from '../en/pdf';
import type { RomanianTranslation } from '../translation';

export const pdf: RomanianTranslation<typeof english> = {
  title: 'Raport PDF',
  details: 'Pe prima pagină (opțional)',
  authorHint: 'Se reține pentru următorul raport.',
  contents: 'Conținut',
  wallContents:
    'Verdictul și motivul, desenul, graficul apei, straturile, clima și încăperea, tabelul lunar, soluțiile, notele, metoda și o linie pentru semnătură.',
  comparisonContents:
    'O primă pagină cu existentul și propunerea alăturate, constatările, metoda și o linie pentru semnătură. Apoi o pagină pentru fiecare element: verdictul, desenul, graficul apei, straturile și soluțiile.',
  findings: 'Constatări',
  detailsFollow:
    'Paginile următoare prezintă fiecare element în detaliu, cu soluții propuse acolo unde există risc.',
  paper: { metric: 'Format A4, unități metrice', us: 'Format Letter, unități SUA' },
  paperHint: 'Limba, unitățile și formatul urmează setările.',
  share: 'Trimite PDF-ul',
  creating: 'Se creează PDF-ul…',
  failed: {
    title: 'PDF-ul nu a putut fi trimis',
    message: 'Textul introdus este păstrat. Verificați spațiul de stocare liber și încercați din nou.',
  },
  authorNotSaved: 'Numele autorului nu a putut fi reținut.',
};
