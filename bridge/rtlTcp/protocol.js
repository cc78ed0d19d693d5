// rtl_tcp sends a 12-byte header and then interleaved unsigned 8-bit I and Q. A command is an
// opcode and a big-endian 32-bit parameter, and has no reply.

export const HEADER_LENGTH = 12
export const HEADER_MAGIC = 'RTL0'

const OPCODES = {
  frequency: 0x01,
  sampleRate: 0x02,
  manualGainMode: 0x03,
  gain: 0x04,
  frequencyCorrection: 0x05,
  digitalAgc: 0x08,
  biasTee: 0x0e,
}

function encodeCommand(opcode, parameter) {
  const command = Buffer.alloc(5)
  command.writeUInt8(opcode, 0)
  // rtl_tcp casts the parameter to a signed integer where it can be negative.
  command.writeUInt32BE(parameter >>> 0, 1)
  return command
}

/** Encodes every setting, because rtl_tcp keeps those of its previous client. */
export function encodeSettings({ sampleRateHz, frequencyHz, gainDb, ppm, isBiasTeeEnabled }) {
  return Buffer.concat([
    encodeCommand(OPCODES.biasTee, isBiasTeeEnabled ? 1 : 0),
    encodeCommand(OPCODES.sampleRate, sampleRateHz),
    encodeCommand(OPCODES.frequencyCorrection, ppm),
    encodeCommand(OPCODES.frequency, frequencyHz),
    encodeCommand(OPCODES.digitalAgc, 0),
    encodeCommand(OPCODES.manualGainMode, 1),
    encodeCommand(OPCODES.gain, Math.round(gainDb * 10)),
  ])
}
