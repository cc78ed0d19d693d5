import { DEFAULTS } from './options.js'

export const HELP_TEXT = `Feedhorn bridge: sends spectra from a radio to the Feedhorn app.

Usage: node index.js --source <name> [options]
   or: npm run bridge -- --source <name> [options]

Sources:
  --source rtl-tcp      Compute spectra from a running rtl_tcp. The defaults suit hydrogen.
  --source csv          Read rtl_power, hackrf_sweep or soapy_power output on standard input.
  --source file FILE    Play a JSON Lines recording, from when the app connects.

Options for every source:
  --host HOST           Address to listen on (default: every network interface)
  --port PORT           Port to listen on (default: ${DEFAULTS.port}; 0 picks a free port)
  --record FILE         Also append every frame to FILE as JSON Lines
  -h, --help            Show this text

Options for rtl-tcp:
  --rtl-host HOST       Address of rtl_tcp (default: ${DEFAULTS['rtl-host']})
  --rtl-port PORT       Port of rtl_tcp (default: ${DEFAULTS['rtl-port']})
  --frequency FREQ      Centre frequency (default: ${DEFAULTS.frequency}, just below the hydrogen line)
  --sample-rate RATE    Samples per second (default: ${DEFAULTS['sample-rate']})
  --gain DB             Fixed tuner gain (default: ${DEFAULTS.gain})
  --ppm PPM             Frequency correction (default: ${DEFAULTS.ppm})
  --bias-tee            Put DC power on the antenna input, for an amplifier (default: off)
  --bins COUNT          FFT size, a power of two (default: ${DEFAULTS.bins})

Options for rtl-tcp and csv:
  --frame-rate RATE     Frames per second; faster data is averaged (default: ${DEFAULTS['frame-rate']})

Options for file:
  --speed FACTOR        Playback speed (default: ${DEFAULTS.speed})
  --loop                Start again at the end

Examples:
  node index.js --source rtl-tcp --bias-tee --record tonight.jsonl
  rtl_power -f 400M:460M:250k -g 30 -i 1 | node index.js --source csv
  node index.js --source file tonight.jsonl --speed 10 --loop

There is no password: anyone on the same network can read the spectra.`
