@rem npm start uses exec so that signals reach the server. Windows has none, and finds this file.
@%*
