import { PbfReader } from 'pbf';

// The few fields that are needed of Anki's messages, by their numbers.

export const decodeMeta = (bytes) =>
  new PbfReader(bytes).readFields((field, meta, reader) => {
    if (field === 1) meta.version = reader.readVarint();
  }, {});

export const decodeTemplate = (bytes) =>
  new PbfReader(bytes).readFields(
    (field, template, reader) => {
      if (field === 1) template.front = reader.readString();
      if (field === 2) template.back = reader.readString();
    },
    { front: '', back: '' },
  );

function readMediaField(field, file, reader) {
  if (field === 1) file.name = reader.readString();
  if (field === 2) file.bytes = reader.readVarint();
}

export const decodeMediaList = (bytes) =>
  new PbfReader(bytes).readFields((field, files, reader) => {
    if (field === 1) files.push(reader.readMessage(readMediaField, { name: '', bytes: 0 }));
  }, []);
