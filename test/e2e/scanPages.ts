import type { Page } from '@playwright/test';

/** Model-written. Each has 500 mg twice a day, then 5 mg once a day. */
export const PRESCRIPTIONS = {
  Vietnamese: [
    'ĐƠN THUỐC',
    'Phòng khám nội tổng hợp',
    'Ngày khám: 07/01/2027',
    '1. Metformin 500 mg',
    'Uống ngày 2 lần, mỗi lần 1 viên sau ăn',
    '2. Amlodipin 5 mg',
    'Uống 1 viên vào buổi sáng',
    'Bác sĩ điều trị ký tên',
  ],
  English: [
    'PRESCRIPTION',
    'General medicine clinic',
    'Date: 01/07/2027',
    '1. Metformin 500 mg',
    'Take 1 tablet twice daily with food',
    '2. Amlodipine 5 mg',
    'Take 1 tablet every morning',
    'Signature of the doctor',
  ],
  Spanish: [
    'RECETA MÉDICA',
    'Centro de salud, medicina interna',
    'Fecha: 07/01/2027',
    '1. Metformina 500 mg',
    'Tomar 1 comprimido dos veces al día',
    '2. Amlodipino 5 mg',
    'Tomar 1 comprimido por la mañana',
    'Firma del médico',
  ],
  French: [
    'ORDONNANCE',
    'Cabinet de médecine générale',
    'Date : 07/01/2027',
    '1. Metformine 500 mg',
    'Prendre 1 comprimé matin et soir',
    '2. Amlodipine 5 mg',
    'Prendre 1 gélule une fois par jour',
    'Signature du médecin',
  ],
  German: [
    'REZEPT',
    'Praxis für Innere Medizin',
    'Datum: 07.01.2027',
    'Metformin 500 mg Filmtabletten',
    'Dosierung: 1-0-1 nach dem Essen',
    'Amlodipin 5 mg Tabletten',
    'Einmal täglich morgens 1 Tablette',
    'Unterschrift des Arztes',
  ],
  Portuguese: [
    'RECEITUÁRIO',
    'Unidade básica de saúde',
    'Data: 07/01/2027',
    '1. Metformina 500 mg',
    'Tomar 1 comprimido duas vezes ao dia',
    '2. Anlodipino 5 mg',
    'Tomar 1 comprimido pela manhã',
    'Assinatura do médico',
  ],
  Chinese: [
    '处方笺',
    '社区医院 内科门诊',
    '日期：2027年1月7日',
    '1. 二甲双胍片 500mg',
    '用法：口服，每次1片，每日2次',
    '2. 氨氯地平片 5mg',
    '用法：口服，每次1片，每日1次',
    '医师签名',
  ],
  Japanese: [
    '処方箋',
    '内科クリニック',
    '交付年月日 2027年1月7日',
    'メトホルミン錠 500mg',
    '1回1錠 1日2回 朝夕食後',
    'アムロジピン錠 5mg',
    '1回1錠 1日1回 朝食後',
    '保険医署名',
  ],
  Korean: [
    '처방전',
    '내과 의원',
    '교부일: 2027년 1월 7일',
    '1. 메트포르민정 500mg',
    '1회 1정, 1일 2회 식후 복용',
    '2. 암로디핀정 5mg',
    '1회 1정, 1일 1회 아침 복용',
    '의사 서명',
  ],
  Indonesian: [
    'RESEP OBAT',
    'Klinik penyakit dalam',
    'Tanggal: 07/01/2027',
    '1. Metformin 500 mg',
    'Diminum 2 x 1 tablet sehari sesudah makan',
    '2. Amlodipin 5 mg',
    'Diminum 1 kali sehari pada pagi hari',
    'Tanda tangan dokter',
  ],
  Arabic: [
    'وصفة طبية',
    'عيادة الأمراض الباطنية',
    'التاريخ: 07/01/2027',
    'Metformin 500 mg',
    'قرص واحد 2 مرات يوميا بعد الأكل',
    'Amlodipine 5 mg',
    'قرص واحد مرة واحدة يوميا في الصباح',
    'توقيع الطبيب',
  ],
  Thai: [
    'ใบสั่งยา',
    'โรงพยาบาล แผนกอายุรกรรม',
    'วันที่ 07/01/2570',
    '1. Metformin 500 mg',
    'รับประทานครั้งละ 1 เม็ด วันละ 2 ครั้ง หลังอาหาร',
    '2. Amlodipine 5 mg',
    'รับประทานครั้งละ 1 เม็ด วันละ 1 ครั้ง ตอนเช้า',
    'ลงชื่อแพทย์',
  ],
};

const SCHEDULE_ROWS = [
  ['Day', 'Date', 'Start', 'End', 'Chair'],
  ['Monday', '01/04/2027', '07:30', '11:30', '4'],
  ['Friday', '01/08/2027', '07:30', '11:30', '4'],
  ['Monday', '01/11/2027', '13:00', '17:00', '2'],
  ['Wednesday', '01/13/2027', '07:30', '11:30', '4'],
  ['Friday', '01/15/2027', '18:15', '21:45', '7'],
];

export function paragraphs([title, ...lines]: string[]): string {
  return `<h2 dir="auto">${title}</h2>${lines.map((line) => `<p dir="auto">${line}</p>`).join('')}`;
}

export const SCHEDULE_TABLE = `${paragraphs(['Hemodialysis schedule', 'Issued: 01/02/2027'])}
  <table>${SCHEDULE_ROWS.map((row) => `<tr><td>${row.join('<td>')}`).join('')}</table>`;

const FLAT = `
  body { margin: 0; font: 22px/1.5 sans-serif; color: #1a1a1a }
  main { padding: 32px 56px; background: white }
  table { width: 100%; border-collapse: collapse }
  td { border: 1px solid; padding: 6px 12px }`;

/** On a desk, turned, seen from one side, a little soft, and with the shadow of a hand across it. */
export const SNAPSHOT = `
  body { height: 100vh; overflow: hidden; background: #5b4636 }
  main { height: 780px; background: #f3efe4; filter: blur(0.4px);
         transform: perspective(2600px) rotateX(7deg) rotateY(4deg) rotate(-7deg) scale(0.86) }
  body::after { content: ''; position: fixed; inset: 0;
                background: linear-gradient(115deg, #0000 20%, #0002 46%, #0008 49%, #000a) }`;

export interface Picture {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Draws a document in another window of the same browser, and returns it as a JPEG. */
export async function photograph(page: Page, html: string, style = '', scale = 2): Promise<Picture> {
  const browser = page.context().browser();
  if (!browser) throw new Error('The page has no browser');
  const paper = await browser.newPage({ viewport: { width: 720, height: 900 }, deviceScaleFactor: scale });
  await paper.setContent(`<!doctype html><style>${FLAT}${style}</style><main>${html}</main>`);
  const buffer = await paper.screenshot({ type: 'jpeg', quality: 80 });
  await paper.close();
  return { name: 'page.jpg', mimeType: 'image/jpeg', buffer };
}

export async function chooseFromGallery(page: Page, picture: Picture): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from gallery' }).click();
  await (await chooser).setFiles(picture);
}
