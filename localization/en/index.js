import backup from './backup.js'
import common from './common.js'
import home from './home.js'
import journal from './journal.js'
import live from './live.js'
import newSession from './newSession.js'
import plots from './plots.js'
import receiver from './receiver.js'
import reference from './reference.js'
import sessionDetail from './sessionDetail.js'
import settings from './settings.js'
import share from './share.js'
import sky from './sky.js'
import solar from './solar.js'
import targets from './targets.js'

export default {
  backup,
  common,
  home,
  journal,
  live,
  newSession,
  plots,
  receiver,
  reference,
  sessionDetail,
  settings,
  share,
  sky,
  solar,
  targets,
}
