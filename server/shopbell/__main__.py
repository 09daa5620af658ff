def main() -> None:
    # Each PDF subprocess runs this module again, and must not pay for importing the application.
    from shopbell.cli import cli

    cli()


if __name__ == "__main__":
    main()
