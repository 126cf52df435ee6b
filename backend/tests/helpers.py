BASE_URL = "https://rennbuch.example.com"
PASSWORD = "correct horse battery"
