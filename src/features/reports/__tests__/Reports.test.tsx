import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { session } from '../../../../test/builders';
import { startPhone } from '../../../../test/phone';
import { renderApp } from '../../../../test/renderApp';
import { DAY, MINUTE } from '../../../core/time';
import { loadHandout } from '../../../db/reports';
import { saveSessions } from '../../../db/sessions';
import { createWording } from '../../../i18n/wording';
import { handoutPage } from '../pdf/handoutPage';

async function phoneWithSessions(sharePdf = jest.fn()) {
  const phone = await startPhone({ services: { printer: { sharePdf } } });
  await phone.write((db, { now }) =>
    saveSessions(db, [
      session({ id: 'earlier', scheduledStart: now - 31 * DAY, status: 'completed', weightPostKg: 70 }),
      session({ id: 'first', scheduledStart: now - 29 * DAY, status: 'completed', weightPreKg: 73 }),
    ]),
  );
  return phone;
}

test('the PDF lists the medications in use, as text, and a gain since before the period', async () => {
  const sharePdf = jest.fn().mockResolvedValue(undefined);
  const phone = await phoneWithSessions(sharePdf);
  await phone.add({ name: '<i>Sevelamer</i>' });
  await phone.add({ name: 'Cefalexin', startDate: '2026-12-01', endDate: '2026-12-07' });
  await renderApp(phone, '/dialysis?view=reports');
  fireEvent.press(await screen.findByRole('button', { name: 'Share with my doctor' }));
  await waitFor(() => expect(sharePdf).toHaveBeenCalledTimes(1));

  const [{ name, html, paper }] = sharePdf.mock.calls[0];
  expect([name, paper.width]).toEqual(['tidekeep-2026-12-06-2027-01-04.pdf', 612]);
  expect(html).toContain('&#60;i&#62;Sevelamer');
  expect(html).toContain('+3.0 kg');
  expect(html).not.toMatch(/Cefalexin|NaN|undefined/);
});

test('the PDF names a day of missed exchanges once', async () => {
  const phone = await startPhone();
  await phone.write((db, { now }) =>
    saveSessions(
      db,
      Array.from({ length: 20 }, (_, index) =>
        session({
          id: `${index}`,
          type: 'peritoneal',
          status: 'missed',
          scheduledStart: now - (1 + (index % 5)) * DAY + index * MINUTE,
        }),
      ),
    ),
  );
  const handout = await phone.runtime.read((db, moment) => loadHandout(db, moment, { days: 30 }, null));
  const english = await createWording('en', { tags: ['en-US'], firstWeekday: null, uses24Hours: null });
  const { html } = handoutPage(handout, english);
  expect(html.match(/\(Missed: 4\)/g)).toHaveLength(4);
  expect(html).toContain('4 earlier');
});

test('a PDF that cannot be made says so', async () => {
  await renderApp(
    await phoneWithSessions(jest.fn().mockRejectedValue(new Error('Disk full'))),
    '/dialysis?view=reports',
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Share with my doctor' }));
  expect(await screen.findByText(/The PDF could not be made/)).toBeOnTheScreen();
});

test('in Egypt the Arabic PDF runs right to left on A4', async () => {
  const { runtime } = await phoneWithSessions();
  const handout = await runtime.read((db, moment) => loadHandout(db, moment, { days: 30 }, null));
  const arabic = await createWording('ar', { tags: ['ar-EG'], firstWeekday: null, uses24Hours: null });
  const { html, paper } = handoutPage(handout, arabic);
  expect(html).toContain('<html lang="ar" dir="rtl">');
  expect(paper.width).toBe(595);
  expect(html.slice(html.indexOf('class="finding"')).split('</p>')[0]).toMatch(/^[^·]+؛[^·]+$/);
});
