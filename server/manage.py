"""Production entry point. `python -m dev` is the development one."""

import os
import sys

from django.core.management import execute_from_command_line

if __name__ == "__main__":
    # evaluate_recognizer reads only files, so it needs none of production's variables.
    is_evaluation = sys.argv[1:2] == ["evaluate_recognizer"]
    settings_module = "config.base_settings" if is_evaluation else "config.settings"
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", settings_module)
    execute_from_command_line()
