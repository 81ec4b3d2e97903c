from dev.demo.accounts import DemoAccounts


def create_demo_learning_content(accounts: DemoAccounts) -> None:
    pass
