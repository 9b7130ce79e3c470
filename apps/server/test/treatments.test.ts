import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { apiClient } from '@salon/sandbox/api-client';
import { smallSalon } from '@salon/sandbox/small-salon';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { expectRefusal, serverForFile } from './harness';

const server = await serverForFile();

const arrow = { kind: 'arrow', color: 'red', weight: 4, from: { x: 1, y: 2 }, to: { x: 30, y: 4 } };
const label = { kind: 'label', color: 'blue', weight: 4, at: { x: 9, y: 9 }, text: '4 units' };

const blank = (width = 60, height = 40) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });
const jpeg = await blank().jpeg().toBuffer();

async function visit() {
  const salon = await smallSalon(server);
  const { center, guest, provider, service, desk, business } = salon;
  const booking = (start, more = {}) => ({
    id: randomUUID(),
    centerId: center.id,
    guestId: guest.id,
    providerId: provider.id,
    serviceId: service.id,
    start,
    ...more,
  });
  const { id } = await desk.api.createAppointment({ body: booking('2027-03-01T15:00:00Z') });
  const params = { id };
  return {
    ...salon,
    booking,
    params,
    api: provider.api,
    addPhoto: (body = {}, files = {}, { api } = provider) =>
      api.addPhoto({
        params,
        body: { phase: 'before', ...body },
        files: { original: jpeg, ...files },
      }),
    annotate: (photo, body, files = {}) =>
      provider.api.annotatePhoto({ params: { id, photoId: photo.id }, body, files }),
    fetchFile: (path) => desk.api.getFile({ params: { path } }),
    storedFiles: async () => {
      const all = await readdir(server.services.config.DATA_DIR, { recursive: true });
      return all.filter((name) => path.dirname(name).endsWith(business.id));
    },
  };
}

describe('the note', () => {
  it("is one record with its appointment's id, however often it is opened", async () => {
    const { api, params } = await visit();
    const open = (noteHtml) =>
      api.send('openTreatmentRecord', { body: { appointmentId: params.id, noteHtml } });
    const first = await open('<p>6N</p>');
    expect(first).toMatchObject({ status: 201, body: { ...params, serviceName: 'Haircut' } });
    expect(await open('<p>7N</p>')).toMatchObject({ status: 200, body: first.body });
  });

  it('takes an edit before it was opened, and keeps every version with its author', async () => {
    const { api, manager, desk, params } = await visit();
    const edit = (noteHtml, base) => ({ params, body: { noteHtml, base: { noteHtml: base } } });
    await api.updateTreatmentRecord(edit('<p>6N<br>20 vol</p>', ''));
    await manager.api.updateTreatmentRecord(edit('<p>7N</p>', '<p>6N<br>20 vol</p>'));
    await expectRefusal(api.updateTreatmentRecord(edit('<p>8N</p>', '')), 409, 'edit_conflict');
    await api.updateTreatmentRecord(edit('', '<p>7N</p>'));

    const first = await desk.api.listNoteVersions({ params, query: { limit: 2 } });
    const rest = await desk.api.listNoteVersions({ params, query: { cursor: first.nextCursor } });
    expect([...first.items, ...rest.items].map((v) => [v.authorName, v.noteHtml])).toEqual([
      ['Ana Reyes', ''],
      ['Mara Quinn', '<p>7N</p>'],
      ['Ana Reyes', '<p>6N<br />20 vol</p>'],
    ]);
  });

  it('keeps only bold, italic, lists and headings', async () => {
    const { api, params } = await visit();
    const noteHtml =
      '<h2 onclick="x()">Mix</h2><script>x()</script><img src=x><ul><li><em>1 &lt; 2</em> <a href="x">oz</a></li></ul>';
    expect((await api.updateTreatmentRecord({ params, body: { noteHtml } })).noteHtml).toBe(
      '<h2>Mix</h2><ul><li><em>1 &lt; 2</em> oz</li></ul>',
    );
  });

  it('is written by its provider or a manager, and read by all of the business', async () => {
    const { desk, otherProvider, params, addPhoto } = await visit();
    const body = { noteHtml: 'x' };
    for (const staff of [desk, otherProvider]) {
      await expectRefusal(staff.api.updateTreatmentRecord({ params, body }), 403);
      await expectRefusal(addPhoto({}, {}, staff), 403);
      expect(await staff.api.getTreatmentRecord({ params })).toMatchObject({ noteHtml: '' });
    }
    const { manager: stranger } = await smallSalon(server);
    await expectRefusal(stranger.api.getTreatmentRecord({ params }), 404);
    await expectRefusal(stranger.api.updateTreatmentRecord({ params, body }), 404);
  });

  it("opens the lead's record from a follow-on, and lists the latest visit first", async () => {
    const { api, desk, otherProvider, guest, booking, params } = await visit();
    const lead = booking('2027-04-01T14:00:00Z');
    const finish = booking('2027-04-01T16:00:00Z', {
      leadId: lead.id,
      providerId: otherProvider.id,
    });
    await desk.api.createVisit({ body: { appointments: [lead, finish] } });
    const body = { noteHtml: 'Toned' };
    await otherProvider.api.updateTreatmentRecord({ params: { id: finish.id }, body });
    await api.updateTreatmentRecord({ params, body });

    const list = (query) => api.listGuestTreatments({ params: { id: guest.id }, query });
    const first = await list({ limit: 1 });
    expect(first.items).toMatchObject([{ id: lead.id, noteHtml: 'Toned' }]);
    expect(await list({ cursor: first.nextCursor })).toMatchObject({
      items: [params],
      nextCursor: null,
    });
  });
});

describe('a photo', () => {
  it('is stored upright, at full size and without EXIF, beside a thumbnail', async () => {
    const { addPhoto, fetchFile } = await visit();
    const corner = await sharp(jpeg).negate().png().toBuffer();
    const original = await blank(3000, 2000)
      .composite([{ input: corner, left: 0, top: 0 }])
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const photo = await addPhoto({}, { original, annotated: original });
    expect(photo).toMatchObject({ width: 2000, height: 3000 });

    const heights = { originalPath: 3000, annotatedPath: 2560, thumbnailPath: 480 };
    for (const [field, height] of Object.entries(heights)) {
      const metadata = await sharp(await fetchFile(photo[field])).metadata();
      expect([metadata.height, metadata.exif]).toEqual([height, undefined]);
    }
    const topRight = sharp(await fetchFile(photo.originalPath))
      .extract({ left: 1990, top: 10, width: 1, height: 1 })
      .raw();
    expect((await topRight.toBuffer())[0]).toBeLessThan(30);
  });

  it('is stored once when it is sent twice at the same moment', async () => {
    const { addPhoto, storedFiles } = await visit();
    const id = randomUUID();
    const [first, second] = await Promise.all([addPhoto({ id }), addPhoto({ id })]);
    expect(second).toEqual(first);
    expect(await storedFiles()).toHaveLength(2);
  });

  it('is refused, leaving nothing behind, if too large or not a picture', async () => {
    const { addPhoto, storedFiles } = await visit();
    const huge = await blank(8000, 6300).jpeg({ quality: 1 }).toBuffer();
    const heavy = Buffer.concat([jpeg, Buffer.alloc(25 * 1024 * 1024)]);
    await expectRefusal(addPhoto({}, { original: huge }), 413, 'too_large', /50 megapixels/);
    await expectRefusal(addPhoto({}, { original: heavy }), 413, 'too_large', /25 MB/);
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
    for (const bytes of [svg, Buffer.alloc(0), jpeg.subarray(0, 40), jpeg.subarray(0, -12)]) {
      await expectRefusal(addPhoto({}, { original: bytes }), 422, 'not_a_picture');
      await expectRefusal(addPhoto({}, { annotated: bytes }), 422, 'not_a_picture');
    }
    await expectRefusal(addPhoto({ marks: '[{' }), 400, 'invalid_input', /valid JSON/);
    expect(await storedFiles()).toEqual([]);
  });

  it('is served only to its business, with a token, and never for caching', async () => {
    const { api, addPhoto } = await visit();
    const params = { path: (await addPhoto()).originalPath };
    const { headers } = await api.send('getFile', { params });
    expect(headers.get('cache-control')).toBe('no-store');
    expect(headers.get('content-type')).toBe('image/jpeg');
    await expectRefusal(apiClient(server.url).getFile({ params }), 401);
    await expectRefusal((await smallSalon(server)).manager.api.getFile({ params }), 404);
    await expectRefusal(api.getFile({ params: { path: `../${params.path}` } }), 404);
  });

  it("gives way to its own taker's prompt retake, and to no other", async () => {
    const { api, manager, params, addPhoto } = await visit();
    const old = await addPhoto({ takenAt: '2020-01-01T00:00:00Z' });
    const blurred = await addPhoto({ replacesId: old.id });
    const managers = await addPhoto({ replacesId: blurred.id }, {}, manager);
    const retake = await addPhoto({ replacesId: blurred.id });
    const { photos, withdrawals } = await api.getTreatmentRecord({ params });
    expect(photos.map(({ id }) => id)).toEqual([old.id, managers.id, retake.id]);
    expect(withdrawals).toEqual([]);
  });

  it('is withdrawn by a manager only, on the record, and never served again', async () => {
    const { api, manager, business, params, addPhoto, annotate, fetchFile } = await visit();
    const photo = await addPhoto({ marks: [arrow] }, { annotated: jpeg });
    const request = { params: { ...params, photoId: photo.id }, body: { reason: 'Wrong guest' } };
    await expectRefusal(api.withdrawPhoto(request), 403);
    await manager.api.withdrawPhoto(request);
    expect(await manager.api.withdrawPhoto(request)).toMatchObject({
      photos: [],
      withdrawals: [{ photoId: photo.id, byName: 'Mara Quinn', reason: 'Wrong guest' }],
    });
    for (const path of [photo.originalPath, photo.annotatedPath, photo.thumbnailPath])
      await expectRefusal(fetchFile(path), 404);
    await expectRefusal(annotate(photo, { marks: [] }), 409, 'photo_withdrawn');
    const audit = await server.services.database.read(business.id, ({ db }) =>
      db.from('auditEntries').selectAll().where('subjectId', '=', photo.id).execute(),
    );
    expect(audit).toMatchObject([{ employeeId: manager.id, action: 'photo_withdrawn' }]);
  });
});

describe('marks', () => {
  it('arrive ahead of their copy, replace the old copy and leave the original alone', async () => {
    const { addPhoto, annotate, fetchFile, storedFiles } = await visit();
    const photo = await addPhoto({ marks: [arrow] }, { annotated: jpeg });
    const original = await fetchFile(photo.originalPath);
    const marks = [arrow, label];
    expect(await annotate(photo, { marks, base: { marks: [arrow] } })).toMatchObject({
      marks,
      annotatedPath: null,
    });
    const copied = await annotate(photo, { marks, base: { marks } }, { annotated: jpeg });
    expect((await sharp(await fetchFile(copied.annotatedPath)).metadata()).width).toBe(60);
    expect(await fetchFile(copied.originalPath)).toEqual(original);
    await expectRefusal(fetchFile(photo.annotatedPath), 404);
    // The old copy stays on the disk for the backups that name it.
    expect(await storedFiles()).toHaveLength(4);
  });

  it("never overwrite a colleague's unseen, by an edit or by a late copy", async () => {
    const { addPhoto, annotate, storedFiles } = await visit();
    const photo = await addPhoto({ marks: [label] });
    const marks = [arrow];
    await expectRefusal(annotate(photo, { marks, base: { marks: [] } }), 409, 'edit_conflict');
    expect(await annotate(photo, { marks, base: { marks } }, { annotated: jpeg })).toEqual(photo);
    expect(await storedFiles()).toHaveLength(2);
  });
});
