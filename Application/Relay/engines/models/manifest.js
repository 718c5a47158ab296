export const MODELS = [
  {
    name: 'PP-OCRv6 small',
    urlPrefix: 'https://www.modelscope.cn/models/RapidAI/RapidOCR/resolve/v3.10.0/onnx/PP-OCRv6/',
    wheel: { requirement: 'rapidocr==3.10.1', directory: 'rapidocr/models/' },
    files: [
      {
        name: 'PP-OCRv6_det_small.onnx',
        urlDirectory: 'det/',
        sha256: '090f04abcd9d9a7498bc4ebf677e4cb9bdce1fe4197ddb7e529f1ef44e1ff94f',
      },
      {
        name: 'PP-OCRv6_rec_small.onnx',
        urlDirectory: 'rec/',
        sha256: '6f327246b50388f3c176ae304bd95767ea6dc0c9ae92153ef8cbe210b3c14884',
      },
    ],
  },
  {
    name: 'Moonshine tiny-en',
    urlPrefix: 'https://download.moonshine.ai/model/tiny-en/quantized/tiny-en/',
    wheel: { requirement: 'moonshine-voice==0.1.0', directory: 'moonshine_voice/assets/tiny-en/' },
    files: [
      {
        name: 'encoder_model.ort',
        sha256: '94e90a4654fc45cdfedb77c4c08e1739f48862998e58fada384b25118134f221',
      },
      {
        name: 'decoder_model_merged.ort',
        sha256: 'cf524c4862d36e9e5ab032eddc73637efd822d70e868ac575cf1a46e1e4708a0',
      },
      {
        name: 'tokenizer.bin',
        sha256: '6884b35fd6377d4c4d32336a0bc152f36b64d1e45b6503683cdc238250a8472d',
      },
    ],
  },
  {
    name: 'Silero VAD',
    urlPrefix: 'https://raw.githubusercontent.com/snakers4/silero-vad/v6.3/src/silero_vad/data/',
    wheel: { requirement: 'silero-vad==6.3', directory: 'silero_vad/data/' },
    files: [
      {
        name: 'silero_vad.onnx',
        sha256: 'f6f4407b41e05e277e7f5cfd9b9ae957b1dfe763c6076a934734c0b448e09b31',
      },
    ],
  },
];
